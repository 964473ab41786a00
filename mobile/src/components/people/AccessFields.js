import { LEVELS, SECTIONS } from '@turnkey/domain/rights';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { Notice } from '@/kit/Notice';

/** A form's `rights`, a level for each section. A client's are fixed, so they are only told. */
export function AccessFields({ kind, control }) {
  const { t } = useTranslation();
  const rights = useWatch({ control, name: 'rights' });
  if (kind === 'client') return <Notice>{t('people.clientAccess')}</Notice>;

  const levels = LEVELS.map((level) => ({ value: level, label: t(`people.level.${level}`) }));
  return (
    <>
      {SECTIONS.map((section) => (
        <ChoiceField
          key={section}
          control={control}
          name={`rights.${section}`}
          label={t(`people.section.${section}`)}
          hint={section === 'budget' ? t('people.budgetHint') : undefined}
          options={levels}
        />
      ))}
      {SECTIONS.every((section) => rights[section] === 'none') && (
        <Notice>{t('people.cardsOnlyHint')}</Notice>
      )}
    </>
  );
}
