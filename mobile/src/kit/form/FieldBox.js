import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { Icon } from '../Icon';

/** The outline of a text or date field, with its leading icon. It also shows the focus. */
export function FieldBox({ icon, focused, invalid, children }) {
  const edge = invalid ? colors.danger : colors.link;
  return (
    <View
      style={[
        styles.box,
        (focused || invalid) && { borderColor: edge },
        focused && { boxShadow: `0 0 0 1px ${edge}` },
      ]}
    >
      {icon && <Icon name={icon} tone="faint" style={styles.icon} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  icon: { alignSelf: 'flex-start', marginTop: 14, marginLeft: space.md },
});
