import { once } from 'node:events';
import { createServer } from 'node:http';
import { configure, waitFor } from '@testing-library/react-native';
import { doubtConnection, isOnline } from '@/config/network';
import { reportNetwork, setReachable } from './support/network';

configure({ asyncUtilTimeout: 60_000 });

const { serverUrl: realUrl } = jest.requireActual('@/config/serverUrl');
let mockUrl = realUrl;
jest.mock('@/config/serverUrl', () => ({
  get serverUrl() {
    return mockUrl;
  },
}));

// Stands between the phone and the server, as a hotel's Wi-Fi does.
const portal = createServer();
beforeAll(() => once(portal.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => portal.close().closeAllConnections());
beforeEach(() => setReachable(true));

async function checkCaughtByPortal() {
  mockUrl = `http://127.0.0.1:${portal.address().port}`;
  const check = doubtConnection();
  mockUrl = realUrl;
  const [, response] = await once(portal, 'request');
  return { check, response };
}

test('on a network that Android calls unreachable, the app is online if our server answers', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  reportNetwork({ type: 'cellular', isConnected: true, isInternetReachable: false });
  await doubtConnection();
  expect(isOnline()).toBe(true);

  // An iPhone's report has no verdict, so NetInfo would go and fetch one.
  reportNetwork({ type: 'wifi', isConnected: true });
  expect(fetch).not.toHaveBeenCalled();
});

test("a portal's page is no answer, and the app comes back with no word from the phone", async () => {
  const { check, response } = await checkCaughtByPortal();
  response.end();
  await check;
  expect(isOnline()).toBe(false);
  await waitFor(() => expect(isOnline()).toBe(true));
});

test('a check that hung on the last network does not take the app off the new one', async () => {
  const { check, response } = await checkCaughtByPortal();
  await setReachable(false);
  await setReachable(true);
  response.destroy();
  await check;
  expect(isOnline()).toBe(true);
});
