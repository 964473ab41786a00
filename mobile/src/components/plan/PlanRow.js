import { memo } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Field } from '@/kit/form/Field';
import { TextField } from '@/kit/form/TextField';
import { Icon } from '@/kit/Icon';
import { IconButton } from '@/kit/IconButton';
import { Text } from '@/kit/Text';
import { colors, radius, shadows, sizes, space } from '@/theme';
import { useStore } from '@/utils/useStore';
import { signOf } from '../schedule/scheduleWords';
import { Grip } from './Grip';
import { shiftAt } from './useRowDrag';

const DAYS_WIDTH = 56;
// A browser's keys, and a phone's screen reader.
const STEPS = { ArrowUp: -1, ArrowDown: 1, moveUp: -1, moveDown: 1 };

function Handle({ index, list }) {
  const { t } = useTranslation();
  const { drag } = list;

  function drop(isReleased) {
    const to = drag.letGo();
    if (isReleased) list.move(index, to);
  }

  function step(event, name) {
    if (!STEPS[name]) return;
    event.preventDefault();
    list.move(index, index + STEPS[name]);
  }

  return (
    <Grip
      name={`stage-drag-${index}`}
      onStart={() => drag.pickUp(index, list.ids())}
      onCarry={drag.carry}
      onEnd={drop}
      accessible
      role="button"
      tabIndex={0}
      aria-label={t('schedule.plan.move', { number: index + 1 })}
      accessibilityActions={['moveUp', 'moveDown'].map((name) => ({
        name,
        label: t(`schedule.plan.${name}`),
      }))}
      onAccessibilityAction={(event) => step(event, event.nativeEvent.actionName)}
      onKeyDown={(event) => step(event, event.key)}
      style={[styles.side, styles.handle]}
    >
      <Icon name="reorder-two" size={24} tone="faint" />
    </Grip>
  );
}

/** `list` is from `usePlanRows`. A stage with a shift or a pause keeps its place. */
export const PlanRow = memo(function PlanRow({ control, id, index, isFixed, slipDays, list }) {
  const { t } = useTranslation();
  const { drag } = list;
  const shift = useStore(drag.held, (held) => shiftAt(index, held));
  const number = index + 1;
  const field = (name) => ({
    control,
    name: `rows.${index}.${name}`,
    ref: (input) => list.keepInput(id, name, input),
    'aria-label': t(`schedule.plan.${name}`, { number }),
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    hidesError: true,
  });
  const errors = useFormState({ control, name: `rows.${index}` }).errors.rows?.[index];

  return (
    <Animated.View
      testID="plan-row"
      onLayout={({ nativeEvent }) => drag.measure(id, nativeEvent.layout.height)}
      style={[
        styles.row,
        shift === null && styles.held,
        { transform: [{ translateY: shift ?? drag.offset }] },
      ]}
    >
      <View style={styles.fields}>
        {isFixed ? (
          <View style={styles.side}>
            <Icon name="lock-closed-outline" size={16} tone="faint" />
          </View>
        ) : (
          <Handle index={index} list={list} />
        )}
        <TextField
          {...field('name')}
          placeholder={t('schedule.name')}
          onSubmitEditing={() => list.focus(index, 'durationDays')}
          style={styles.name}
          inputStyle={styles.input}
        />
        <TextField
          {...field('durationDays')}
          keyboard="numeric"
          selectTextOnFocus
          onSubmitEditing={() => list.focus(index + 1, 'name')}
          style={styles.days}
          inputStyle={[styles.input, styles.number]}
        />
        {isFixed ? (
          <View style={styles.side}>
            <Text variant="label" tone="muted">
              {slipDays !== 0 && `${signOf(slipDays)}${Math.abs(slipDays)}`}
            </Text>
          </View>
        ) : (
          <IconButton
            icon="close"
            variant="plain"
            tone="faint"
            label={t('schedule.plan.remove', { number })}
            onPress={() => list.remove(index)}
          />
        )}
      </View>
      {errors && (
        <Field error={(errors.name ?? errors.durationDays)?.message} style={styles.error} />
      )}
    </Animated.View>
  );
});

export function PlanHeadings() {
  const { t } = useTranslation();
  return (
    <View style={styles.headings}>
      <Text variant="label">{t('schedule.plan.stage')}</Text>
      <Text variant="label">{t('schedule.plan.days')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, borderRadius: radius.md },
  held: { ...shadows.raised, zIndex: 1, backgroundColor: colors.surface },
  fields: { flexDirection: 'row', alignItems: 'center' },
  side: { width: sizes.touch, height: sizes.field, alignItems: 'center', justifyContent: 'center' },
  handle: { cursor: 'pointer' },
  name: { flex: 1 },
  days: { width: DAYS_WIDTH, marginLeft: space.xs },
  input: { paddingHorizontal: space.sm },
  number: { textAlign: 'center' },
  error: { paddingHorizontal: sizes.touch, paddingTop: space.xs },
  headings: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.touch,
  },
});
