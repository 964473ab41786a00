import { colors, tones } from '@/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const part = parseInt(pair, 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const inks = ['text', 'muted', 'faint', 'link', 'danger', 'warning', 'success', 'info'];
const pairs = [
  ...inks.flatMap((ink) =>
    ['page', 'surface', 'sunken'].map((ground) => [colors[ink], colors[ground]]),
  ),
  ...Object.values(tones).flatMap(({ text, ground }) => [
    [text, ground],
    [colors.muted, ground],
  ]),
  [colors.text, colors.accent],
];

test('text has a contrast of 4.5 on every ground it is put on', () => {
  const faint = pairs.filter(
    ([ink, ground]) => (luminance(ground) + 0.05) / (luminance(ink) + 0.05) < 4.5,
  );
  expect(faint).toEqual([]);
});
