import { i18n } from '@/locales';

/** The server gives no name for someone who has deleted their account. */
export const authorLabel = (name) => name ?? i18n.t('account.deletedUser');
