import { moscowDate } from '@turnkey/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { formatDate } from '@/utils/dates';
import { changeTitle } from './scheduleWords';

/** An entry of the history beside the week that it explains, its reason first. */
export function ChangeNote({ change }) {
  const translation = useTranslation();
  const date = formatDate(moscowDate(change.at), translation.i18n.language);
  return (
    <View style={styles.note}>
      {change.reason ? <Text>{change.reason}</Text> : null}
      <Text variant="small" tone="muted">
        {changeTitle(change, translation)} · {date}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.sunken },
});
