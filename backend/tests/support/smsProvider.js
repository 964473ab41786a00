import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, beforeEach } from 'node:test';

const fromPairs = (pairs) => Object.fromEntries(new URLSearchParams(pairs));
const BODY_READERS = {
  'application/json': JSON.parse,
  'application/x-www-form-urlencoded': fromPairs,
};

/** A stand-in for an SMS provider. It takes every text unless a test sets its `answer`. */
export async function smsProviderForFile() {
  const provider = { received: [] };
  beforeEach(() => (provider.answer = (response) => response.end()));
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = BODY_READERS[headers['content-type']?.split(';')[0]]?.(await text(request));
    provider.received.push({ method, url, headers, query: fromPairs(url.split('?')[1]), body });
    provider.answer(response, body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  after(() => server.close().closeAllConnections());
  provider.env = {
    SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}/send?key=k3y`,
    SMS_GATEWAY_TOKEN: 't0ken',
    TRUST_PROXY: '1',
    PUBLIC_URL: 'https://turnkey.example/',
  };
  return provider;
}
