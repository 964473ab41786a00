// An SMS gateway is `{ send(phone, text) }`.
import { LoggableError } from './logger.js';

// Well under the app's 15 s, so that the person hears why no code came.
const SEND_TIMEOUT_MS = 8000;

const loggingSmsGateway = {
  async send(phone, text) {
    process.stdout.write(`SMS to ${phone}: ${text.replace(/\s+/g, ' ')}\n`);
  },
};

export const createHttpSmsGateway = ({ url, token, timeoutMs = SEND_TIMEOUT_MS }) => ({
  async send(phone, text) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ phone, text }),
      // Phones and codes go to the address that the operator chose, and to no other.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error) => {
      throw new LoggableError(
        error.name === 'TimeoutError'
          ? `SMS_GATEWAY_URL did not answer in ${timeoutMs} ms`
          : `SMS_GATEWAY_URL cannot be reached (${error.cause?.code ?? error.name})`,
      );
    });
    // The body may repeat the phone and the text, so it is never read.
    await response.body?.cancel();
    if (!response.ok) throw new LoggableError(`SMS_GATEWAY_URL answered ${response.status}`);
  },
});

export const smsGatewayFor = ({ smsGatewayUrl: url, smsGatewayToken: token }) =>
  url ? createHttpSmsGateway({ url, token }) : loggingSmsGateway;
