import { i18n } from '@/locales';
import { showToast } from './Toast';

/** Many desktop browsers have no share sheet, and over plain HTTP there is no clipboard either. */
export async function shareText(text) {
  try {
    if (navigator.share) return await navigator.share({ text });
    await navigator.clipboard.writeText(text);
    showToast({ text: i18n.t('common.copied') });
  } catch (error) {
    if (error.name !== 'AbortError') window.prompt(i18n.t('common.copyByHand'), text);
  }
}
