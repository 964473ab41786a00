import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors } from '@/theme';

/** Decoration only. The box keeps its place while the icon font loads. */
export function Icon({ name, size = 20, tone = 'muted', color = colors[tone], style }) {
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <Ionicons
        name={name}
        size={size}
        color={color}
        selectable={false}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
