import { formatDate, formatDateRange, formatMoment } from '@/utils/dates';

test('a date is written the short way in each language', () => {
  expect(formatDate('2027-01-12', 'ru')).toBe('12 янв');
  expect(formatDate('2027-01-12', 'en')).toBe('12 Jan');
  expect(formatDate('2027-05-02', 'ru', { year: true, weekday: true })).toBe('вс, 2 мая 2027');
});

test.each([
  ['2027-01-11', '2027-01-11', '11 янв'],
  ['2027-01-11', '2027-01-15', '11–15 янв'],
  ['2027-01-28', '2027-02-03', '28 янв – 3 фев'],
  ['2027-01-11', '2028-01-15', '11 янв 2027 – 15 янв 2028'],
])('the range from %s to %s reads %s', (from, to, text) => {
  expect(formatDateRange(from, to, 'ru')).toBe(text);
});

test('a moment is shown on the Moscow clock', () => {
  expect(formatMoment('2026-12-31T21:05:00Z', 'en')).toBe('1 Jan, 00:05');
});
