import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { BottomBar } from '@/kit/BottomBar';
import { Button } from '@/kit/Button';
import { Money } from '@/kit/Money';
import { Text } from '@/kit/Text';
import { space, useIsWide } from '@/theme';
import { PlanFact } from './PlanFact';

const FACT = ['spent', 'leftToPay', 'overrun'];

/** The grand total, always in sight. The table adds its own lines, so there it adds a section. */
export function TotalBar({ budget, openSheet }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { sections } = budget;
  const canAdd = useProject().can('editBudget') && sections.length > 0;
  const addItem = () =>
    openSheet(sections.length === 1 ? { kind: 'item', section: sections[0] } : { kind: 'addTo' });

  return (
    <BottomBar style={isWide && styles.wide}>
      <View>
        <Text variant="caption" tone="muted">
          {t('budget.grandTotal')}
        </Text>
        <Money testID="grand-total" amount={budget.total} variant="title" />
      </View>
      {isWide && <PlanFact figures={budget} names={FACT} style={styles.fact} />}
      {canAdd && (
        <Button
          icon="add"
          title={isWide ? t('budget.addSection') : t('budget.item')}
          aria-label={isWide ? t('budget.addSection') : t('budget.addItem')}
          onPress={isWide ? () => openSheet({ kind: 'section' }) : addItem}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: '100%', columnGap: space.xxxl },
  fact: { flex: 1, maxWidth: 560 },
});
