import { StyleSheet } from 'react-native';
import { radius, sizes, space } from '@/theme';
import { Icon } from './Icon';
import { afterClosing } from './overlay/afterClosing';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * `actions` is `[{ icon, label, onPress, danger?, disabled? }]`; falsy entries are skipped.
 * The menu closes before the action runs, so an action may open another sheet.
 */
export function MenuSheet({ title, actions, onClose }) {
  const choose = (run) => {
    onClose();
    afterClosing(run);
  };

  return (
    <Sheet title={title} onClose={onClose} contentStyle={styles.list}>
      {actions.filter(Boolean).map(({ icon, label, onPress, danger, disabled }, index) => (
        <Tappable
          key={index}
          disabled={disabled}
          onPress={() => choose(onPress)}
          style={styles.action}
        >
          {icon && <Icon name={icon} size={22} tone={danger ? 'danger' : 'muted'} />}
          <Text tone={danger ? 'danger' : 'text'} style={styles.label}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  action: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  label: { flex: 1 },
});
