import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` is `{ label, onPress }`, with any other props of a Button. */
export function EmptyState({ icon, title, text, action, style, children, ...props }) {
  const { label, ...button } = action || {};
  return (
    <View style={[styles.empty, style]} {...props}>
      <View style={styles.circle}>
        <Icon name={icon} size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action && <Button title={label} style={styles.action} {...button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  circle: {
    marginBottom: space.sm,
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { marginTop: space.md },
});
