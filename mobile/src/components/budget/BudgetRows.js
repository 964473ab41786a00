import { ZERO } from '@turnkey/domain/budget/figures';
import { hasRepeat } from '@turnkey/domain/budget/repeats';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '@/hooks/useResource';
import { Icon } from '@/kit/Icon';
import { IconButton } from '@/kit/IconButton';
import { Money } from '@/kit/Money';
import { PendingMark } from '@/kit/PendingMark';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, radius, sizes, space } from '@/theme';
import { lineFigures } from '@/utils/lineFigures';
import { FactLine } from './PlanFact';
import { RepeatMark } from './RepeatMark';

const MenuButton = (props) => (
  <IconButton icon="ellipsis-vertical" variant="plain" tone="muted" {...props} />
);

export const SectionRow = memo(function SectionRow({
  section,
  isOpen,
  isLast,
  canEdit,
  onToggle,
  openSheet,
}) {
  const { t } = useTranslation();
  const isPending = useIsPending(section.id);
  const { name } = section;

  return (
    <View testID="budget-section" style={[styles.card, styles.section, isLast && styles.last]}>
      <View style={styles.row}>
        <Tappable aria-expanded={isOpen} onPress={() => onToggle(section)} style={styles.toggle}>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={18} />
          <View style={styles.titles}>
            <Text variant="heading">{name}</Text>
            <Money testID="section-total" amount={section.total} variant="strong" />
          </View>
        </Tappable>
        {canEdit && (
          <>
            <IconButton
              icon="add"
              variant="plain"
              tone="link"
              label={t('budget.addItemTo', { name })}
              onPress={() => openSheet({ kind: 'item', section })}
            />
            <MenuButton
              label={t('budget.sectionMenu', { name })}
              onPress={() => openSheet({ kind: 'sectionMenu', section })}
            />
          </>
        )}
      </View>
      <View style={styles.sectionFact}>
        {section.items.length > 0 ? (
          <FactLine figures={section} />
        ) : (
          <Text variant="small" tone="muted">
            {t('budget.noItems')}
          </Text>
        )}
        {isPending && <PendingMark />}
      </View>
    </View>
  );
});

export const ItemRow = memo(function ItemRow({ item, isLast, canEdit, openSheet }) {
  const { t, i18n } = useTranslation();
  const isPending = useIsPending(item.id);

  return (
    <View testID="budget-item" style={[styles.card, styles.item, isLast && styles.last]}>
      <Tappable
        onPress={() => openSheet({ kind: canEdit ? 'item' : 'expenses', item })}
        style={[styles.line, !canEdit && styles.noMenu]}
      >
        <Text>{item.name}</Text>
        <View style={styles.sums}>
          <Text variant="small" tone="muted" tabular style={styles.shrink}>
            {lineFigures(item, i18n.language)}
          </Text>
          <Money amount={item.total} variant="strong" style={styles.total} />
        </View>
        {item.spent !== ZERO && <FactLine figures={item} />}
        {hasRepeat(item) && <RepeatMark />}
        {isPending && <PendingMark />}
      </Tappable>
      {canEdit && (
        <MenuButton
          label={t('budget.itemMenu', { name: item.name })}
          onPress={() => openSheet({ kind: 'itemMenu', item })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.line, paddingLeft: space.md },
  section: {
    marginTop: space.md,
    paddingTop: space.xs,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  item: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.sm,
  },
  titles: { flex: 1, paddingVertical: space.xs },
  shrink: { flexShrink: 1 },
  sectionFact: { gap: space.xs, paddingRight: space.md, paddingBottom: space.md },
  line: { flex: 1, gap: space.xs, paddingVertical: space.md },
  noMenu: { paddingRight: space.md },
  sums: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  total: { marginLeft: 'auto' },
});
