import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Try } from 'expo-router/build/views/Try';
import { Platform, Text } from 'react-native';
import '@/locales';

const PRIVATE = ['79161234567', 'Анна', 'Smirnova', 'eyJhbGci', 'плинтус', 'skirting'];
const MESSAGE =
  'Анна +79161234567 typed «плинтус»\nSmirnova@skirting.example/79161234567\n  at eyJhbGci.x.y';

const envelopes = [];
const standIn = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.end('{}');
});

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${standIn.address().port}/1`;
  // Jest's fetch does not reach the network.
  globalThis.fetch = async (url, { body }) => {
    const { status } = await axios.post(url, body);
    return { status, headers: new Map() };
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterAll(() => standIn.close());

async function nextEvent() {
  await waitFor(() => expect(envelopes).toHaveLength(1), { timeout: 60_000 });
  const envelope = envelopes.pop();
  for (const secret of PRIVATE) expect(envelope).not.toContain(secret);
  const [, { type }, event, ...more] = envelope.split('\n').map((line) => JSON.parse(line));
  expect([type, more]).toEqual(['event', []]);
  return event;
}

test('a crash shows a way on, and its report holds nothing personal', async () => {
  globalThis.ErrorUtils.setGlobalHandler(() => {});
  const { CrashScreen } = require('@/components/page/CrashScreen');
  const Sentry = require('@sentry/react-native');
  Sentry.setUser({ username: 'Анна' });
  Sentry.setExtra('token', 'eyJhbGci');
  Sentry.getCurrentScope().addBreadcrumb({ message: 'плинтус' });

  let isBroken = true;
  function Board() {
    if (isBroken) throw new TypeError(MESSAGE);
    return <Text>Доска</Text>;
  }
  render(
    <Try catch={CrashScreen}>
      <Board />
    </Try>,
  );

  const event = await nextEvent();
  expect(Object.keys(event).sort().join(' ')).toBe(
    'environment event_id exception level platform release sdk tags timestamp',
  );
  expect(event).toMatchObject({
    tags: { os: Platform.OS },
    sdk: { settings: { infer_ip: 'never' } },
  });
  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe('TypeError');
  expect(stacktrace.frames.at(-1)).toMatchObject({
    filename: 'app:///crashReports.test.js',
    function: 'Board',
  });

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Попробовать снова' }));
  expect(screen.getByText('Доска')).toBeOnTheScreen();

  // What React Native calls for an uncaught error, here one that is not even an Error.
  await globalThis.ErrorUtils.getGlobalHandler()({ плинтус: MESSAGE }, true);
  expect(await nextEvent()).toMatchObject({ level: 'fatal' });
});
