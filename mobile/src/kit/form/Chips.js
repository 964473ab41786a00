import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Chip } from '../Chip';

/** One choice of a few. `options` is `[{ value, label, icon?, disabled? }]`; `label` names the group. */
export function Chips({ options, value, onChange, label, disabled, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
      {options.map(({ value: key, ...option }) => (
        <Chip
          key={String(key)}
          role="radio"
          aria-checked={key === value}
          selected={key === value}
          disabled={disabled}
          onPress={() => onChange(key)}
          {...option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
