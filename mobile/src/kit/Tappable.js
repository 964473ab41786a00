import { Pressable, StyleSheet } from 'react-native';
import { admitTap } from './admitTap';

/**
 * The base of all that can be pressed: a role, and pressed and disabled looks. A double tap on a
 * button is one press, unless it `repeats`, as a stepper does.
 */
export function Tappable({ role = 'button', disabled, repeats, onPress, style, ...props }) {
  const press = (event) => (repeats || role !== 'button' || admitTap(event)) && onPress(event);
  // On the web Pressable answers the space bar only for buttons.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.(event);
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
