import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function InfoRow({ icon, tone = 'muted', numberOfLines, style, children, ...props }) {
  return (
    <View style={[styles.row, style]} {...props}>
      <Icon name={icon} size={16} tone={tone} style={styles.icon} />
      <Text variant="small" tone={tone} numberOfLines={numberOfLines} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  icon: { marginTop: 1 },
  text: { flexShrink: 1 },
});
