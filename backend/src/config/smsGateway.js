// An SMS gateway is `{ send(phone, text), prefixes }`. With no `prefixes`, it takes any number.
import { Refusal } from '@turnkey/domain/errors';
import { LoggableError } from './logger.js';

// Well under the app's 15 s, so that the person hears why no code came.
const SEND_TIMEOUT_MS = 8000;
const BLANKS = /\{(phone|digits|text|token)\}/g;

export const blanksIn = (fields) =>
  new Set([...JSON.stringify(fields).matchAll(BLANKS)].map(([, name]) => name));

const fillIn = (fields, values) =>
  JSON.parse(JSON.stringify(fields), (_name, value) =>
    typeof value === 'string' ? value.replace(BLANKS, (_blank, name) => values[name]) : value,
  );

const REQUESTS = {
  json: (url, fields) =>
    new Request(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(fields),
    }),
  form: (url, fields) => new Request(url, { method: 'POST', body: new URLSearchParams(fields) }),
  query(url, fields) {
    const address = new URL(url);
    for (const [name, value] of Object.entries(fields)) address.searchParams.set(name, value);
    return new Request(address);
  },
};

export const SMS_FORMATS = Object.keys(REQUESTS);

function requestFor({ url, format, fields, user, token }, phone, text) {
  const values = { phone, digits: phone.slice(1), text, token };
  const request = REQUESTS[format](url, fillIn(fields, values));
  if (user) {
    const login = Buffer.from(`${user}:${token}`).toString('base64');
    request.headers.set('Authorization', `Basic ${login}`);
  } else if (token && !blanksIn(fields).has('token')) {
    request.headers.set('Authorization', `Bearer ${token}`);
  }
  return request;
}

async function exchange(request, timeoutMs) {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    // Phones and codes go to the address that the operator chose, and to no other.
    const response = await fetch(request, { redirect: 'manual', signal });
    return { response, reply: await response.text() };
  } catch (error) {
    throw new LoggableError(
      error.name === 'TimeoutError'
        ? `SMS_GATEWAY_URL did not answer in ${timeoutMs} ms`
        : `SMS_GATEWAY_URL cannot be reached (${error.cause?.code ?? error.name})`,
    );
  }
}

/** `send` resolves to the body of the provider's reply. A refusal carries that body as `reply`. */
export const createHttpSmsGateway = (provider, timeoutMs = SEND_TIMEOUT_MS) => ({
  prefixes: provider.prefixes,
  async send(phone, text) {
    const { response, reply } = await exchange(requestFor(provider, phone, text), timeoutMs);
    if (response.ok && (provider.success?.test(reply) ?? true)) return reply;
    // The body may repeat the phone and the text, so it stays out of the message, which is logged.
    const mismatch = response.ok ? ', but its reply does not match SMS_GATEWAY_SUCCESS' : '';
    const error = new LoggableError(`SMS_GATEWAY_URL answered ${response.status}${mismatch}`);
    throw Object.assign(error, { reply });
  },
});

const loggingSmsGateway = {
  async send(phone, text) {
    process.stdout.write(`SMS to ${phone}: ${text.replace(/\s+/g, ' ')}\n`);
  },
};

export const smsGatewayFor = ({ smsGateway }) =>
  smsGateway ? createHttpSmsGateway(smsGateway) : loggingSmsGateway;

// Russia's satellite networks, where a text costs many times more. Only a prefix of their own admits them.
const SATELLITES = '+7954';

export function requireTextable({ prefixes }, phone) {
  if (!prefixes) return;
  const matching = prefixes.filter((prefix) => phone.startsWith(prefix));
  if (phone.startsWith(SATELLITES) && !matching.some((prefix) => prefix.startsWith(SATELLITES))) {
    throw new Refusal('phone_is_satellite', { field: 'phone' });
  }
  if (matching.length > 0) return;
  const params = { prefixes: prefixes.join(', ') };
  throw new Refusal('phone_not_served', { field: 'phone', params });
}
