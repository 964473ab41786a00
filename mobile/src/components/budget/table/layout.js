import { StyleSheet } from 'react-native';
import { colors, sizes, space, typography } from '@/theme';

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

const eachColumn = (styleOf) =>
  StyleSheet.create(Object.fromEntries(Object.keys(COLUMNS).map((name) => [name, styleOf(name)])));

export const columns = eachColumn((name) => ({ ...spanning(name), justifyContent: 'center' }));

export const shared = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    paddingLeft: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  // Text that is a cell by itself.
  lone: { alignSelf: 'center' },
  text: { paddingHorizontal: space.sm },
  figure: { paddingHorizontal: space.sm, textAlign: 'right' },
});

const passingCell = (name) => ({
  ...typography.small,
  ...spanning(name),
  ...shared.lone,
  ...(isNumeric(name) ? { ...shared.figure, fontVariant: ['tabular-nums'] } : shared.text),
  color: colors.text,
});

/** One ready style for each cell of a row that scrolls by. */
export const passing = eachColumn(passingCell);
