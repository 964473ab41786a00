import { useTranslation } from 'react-i18next';
import { Notice } from '@/kit/Notice';
import { outbox } from '@/sync';
import { useStore } from '@/utils/useStore';

/** Tells someone whose sign-in has expired that their edits are safe. */
export function WaitingEdits() {
  const { t } = useTranslation();
  const count = useStore(outbox.waitingForSignIn);
  if (count === 0) return null;
  return <Notice icon="cloud-upload">{t('sync.waitingForSignIn', { count })}</Notice>;
}
