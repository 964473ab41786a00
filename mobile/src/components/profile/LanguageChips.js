import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { Chips } from '@/kit/form/Chips';

// Each is written in its own language, so that it can be found from the other.
const OPTIONS = [
  { value: 'ru', label: 'Русский' },
  { value: 'en', label: 'English' },
];

export function LanguageChips({ style }) {
  const { t } = useTranslation();
  const [language, choose] = useLanguage();
  return (
    <Chips
      label={t('profile.language')}
      options={OPTIONS}
      value={language}
      onChange={choose}
      style={style}
    />
  );
}
