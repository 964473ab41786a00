import { useTranslation } from 'react-i18next';
import { IconButton } from '@/kit/IconButton';

export function AddButton({ column, variant, onAdd }) {
  const { t } = useTranslation();
  const label = t('board.add', { column: t(`card.column.${column}`) });
  return <IconButton icon="add" variant={variant} label={label} onPress={() => onAdd(column)} />;
}
