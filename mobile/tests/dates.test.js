import { formatDate, formatDateRange, formatMoment, setPresent } from '@/utils/dates';

beforeEach(() => setPresent('2027-06-01T12:00:00Z'));
afterEach(() => jest.restoreAllMocks());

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

test('a date names its year when that is not this one', () => {
  expect(formatDate('2026-12-28', 'ru')).toBe('28 дек 2026');
  expect(formatDateRange('2028-01-28', '2028-02-03', 'ru')).toBe('28 янв – 3 фев 2028');
});

test.each([
  ['Novosibirsk', -7 * 60, '1 Jan, 01:05'],
  ['Kaliningrad', -2 * 60, '31 Dec 2026, 20:05'],
])('a moment is shown on the clock of a device in %s', (_, offset, text) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  expect(formatMoment('2026-12-31T18:05:00Z', 'en')).toBe(text);
});
