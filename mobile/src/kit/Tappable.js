import { Pressable, StyleSheet } from 'react-native';

/** The base of all that can be pressed: a role, and pressed and disabled looks. */
export function Tappable({ role = 'button', disabled, onPress, style, ...props }) {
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
      onPress={onPress}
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
