import { StyleSheet, View } from 'react-native';
import { Money } from '@/kit/Money';
import { Text } from '@/kit/Text';
import { space } from '@/theme';

/** Words on the left and a sum, if there is one, on the right. */
export function SumRow({ label, amount, variant, tone, sign }) {
  return (
    <View style={styles.row}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      {amount ? <Money amount={amount} variant={variant} tone={tone} sign={sign} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
