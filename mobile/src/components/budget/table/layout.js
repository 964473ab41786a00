import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/theme';

export const ROW_HEIGHT = sizes.touch + 1;

export const isNumeric = (column) => column !== 'name' && column !== 'unit';

// Each column's least width, and its share of the room that is left.
const COLUMNS = {
  name: [120, 10],
  unit: [64, 0.5],
  qty: [88, 0.5],
  unitPrice: [116, 0.5],
  total: [128, 0.5],
  spent: [128, 0.5],
  balance: [148, 1],
  menu: [sizes.touch, 0],
};

/** The size of a cell that covers the named columns. */
export const spanning = (...names) => ({
  width: names.reduce((sum, name) => sum + COLUMNS[name][0], 0),
  flexGrow: names.reduce((sum, name) => sum + COLUMNS[name][1], 0),
});

export const columns = StyleSheet.create(
  Object.fromEntries(
    Object.keys(COLUMNS).map((name) => [name, { ...spanning(name), justifyContent: 'center' }]),
  ),
);

export const shared = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    paddingLeft: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  text: { paddingHorizontal: space.sm },
  figure: { paddingHorizontal: space.sm, textAlign: 'right' },
});
