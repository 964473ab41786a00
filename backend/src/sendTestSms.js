import { Refusal } from '@turnkey/domain/errors';
import { codeRequestSchema } from '@turnkey/domain/schemas/signIn';
import { validate } from '@turnkey/domain/schemas/validate';
import { createHttpSmsGateway, requireTextable } from './config/smsGateway.js';
import { StartupError } from './config/startupError.js';
import { translate } from './config/translate.js';

const withReply = (outcome, reply) => `${outcome}.${reply ? `\nIts reply: ${reply}` : ''}`;

/** Texts one number through the operator's gateway. Resolves to what they should be told. */
export async function sendTestSms({ smsGateway }, typedPhone) {
  if (!smsGateway) throw new StartupError('Set SMS_GATEWAY_URL: there is no gateway to test.');
  const sms = createHttpSmsGateway(smsGateway);
  try {
    const { phone } = validate(codeRequestSchema, { phone: typedPhone });
    requireTextable(sms, phone);
    // In Russian, so that a wrong encoding shows on the phone.
    const reply = await sms.send(phone, translate('ru', 'sms_test'));
    return withReply(`The gateway took a text for ${phone}`, reply);
  } catch (error) {
    const cause =
      error instanceof Refusal ? translate('en', error.code, error.params) : error.message;
    throw new StartupError(withReply(cause, error.reply));
  }
}
