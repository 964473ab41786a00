import { useTranslation } from 'react-i18next';
import { BudgetSection } from '@/components/budget/lazyParts';
import { ClientScreen } from '@/components/client/ClientScreen';

export default function ClientBudgetScreen() {
  const { t } = useTranslation();
  return (
    <ClientScreen fullWidth title={t('projects.section.budget')}>
      <BudgetSection />
    </ClientScreen>
  );
}
