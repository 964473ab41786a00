import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { colors } from '@/theme';

/**
 * Decoration only. It is one glyph of a font that the app loads at its start: the library's own
 * component is four, each checking for that font, and a list draws several icons in every row.
 */
export function Icon({ name, size = 20, tone = 'muted', color = colors[tone], style }) {
  const look = { width: size, height: size, fontSize: size, lineHeight: size, color };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look, style]}>
      {name in Ionicons.glyphMap && String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, userSelect: 'none' },
});
