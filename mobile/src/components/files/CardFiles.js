import { isListed } from '@turnkey/domain/documents/files';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { confirm } from '@/kit/Confirm';
import { InfoRow } from '@/kit/InfoRow';
import { showFailure } from '@/kit/showFailure';
import { submitEdit } from '@/sync';
import { AttachButton } from './AttachButton';
import { Attachments } from './Attachments';

export function CardFiles({ card }) {
  const { t } = useTranslation();
  const mayChange = useProject().can('changeCardFiles', card);
  const files = card.attachments ?? [];
  const hidden = files.filter((file) => isListed(file) && file.clientVisible === false);
  const submit = (kind, typed) => submitEdit(kind, card.projectId, card, typed).catch(showFailure);

  async function remove(file) {
    const isSure = await confirm({
      title: t('documents.detachTitle'),
      text: file.fileName,
      confirmLabel: t('documents.remove'),
      danger: true,
    });
    if (isSure) await submit('detachFromCard', file);
  }

  return (
    <>
      <Attachments large files={files} onRemove={mayChange ? remove : undefined} />
      {card.type !== 'task' &&
        hidden.map(({ id, fileName }) => (
          <InfoRow key={id} icon="eye-off-outline">
            {t('documents.hiddenOnCard', { name: fileName })}
          </InfoRow>
        ))}
      {mayChange && (
        <AttachButton
          title={t('documents.addToCard')}
          files={files}
          onChange={(all) => submit('attachToCard', { files: all.slice(files.length) })}
        />
      )}
    </>
  );
}
