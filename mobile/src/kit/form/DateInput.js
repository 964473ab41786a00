import DateTimePicker from '@react-native-community/datetimepicker';
import { moscowDate } from '@turnkey/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@/theme';
import { formatDate } from '@/utils/dates';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

// The picker works in the phone's zone. Local noon exists on every day, in every zone.
const toLocalNoon = (date) => new Date(`${date}T12:00:00`);
const toPlainDate = (local) =>
  new Date(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()))
    .toISOString()
    .slice(0, 10);

/** The system calendar: a dialog on Android, and unfolded in place on iOS. */
export function DateInput({ value, onChange, onFocusChange, label }) {
  const { t, i18n } = useTranslation();
  const [shown, setShown] = useState(null);
  const text = value
    ? formatDate(value, i18n.language, { year: true, weekday: true })
    : t('common.pickDate');

  const show = (date) => {
    setShown(date);
    onFocusChange(Boolean(date));
  };

  const toggle = () => {
    Keyboard.dismiss();
    const date = value || moscowDate(Date.now());
    // iOS reports no tap on the day that is already marked, so today could not be chosen.
    if (Platform.OS === 'ios' && !shown && !value) onChange(date);
    show(shown ? null : toLocalNoon(date));
  };

  const pick = (_event, local) => {
    // On iOS turning the month wheel is a change too, so the calendar stays until it is folded.
    show(Platform.OS === 'ios' ? local : null);
    onChange(toPlainDate(local));
  };

  return (
    <View style={styles.input}>
      <Tappable
        aria-label={`${label}: ${text}`}
        aria-expanded={Boolean(shown)}
        onPress={toggle}
        style={styles.button}
      >
        <Icon name="calendar-outline" tone="faint" />
        <Text variant="input" tone={value ? 'text' : 'faint'} style={styles.input}>
          {text}
        </Text>
      </Tappable>
      {shown && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={shown}
          locale={i18n.language}
          firstDayOfWeek={1}
          accentColor={colors.link}
          onValueChange={pick}
          onDismiss={() => show(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
});
