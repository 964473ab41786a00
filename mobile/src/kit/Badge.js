import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `tone` is a key of `tones`. */
export function Badge({ tone = 'neutral', icon, style, children, ...props }) {
  const { ground, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }, style]} {...props}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="badge" style={[styles.text, { color: text }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  text: { flexShrink: 1 },
});
