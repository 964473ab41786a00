import { z } from 'zod';
import { parsedBy, splitList, webAddress } from './settingTypes.js';
import { blanksIn, SMS_FORMATS } from './smsGateway.js';

const namesNumberAndText = (blanks) =>
  blanks.has('text') && (blanks.has('phone') || blanks.has('digits'));

export const smsGatewayVariables = {
  SMS_GATEWAY_URL: webAddress(
    'must be an http:// or https:// address with no password in it (see SMS_GATEWAY_USER)',
    (url) => !url.username && !url.password,
  ).optional(),
  SMS_GATEWAY_FORMAT: z
    .enum(SMS_FORMATS, `must be one of ${SMS_FORMATS.join(', ')}`)
    .default('json'),
  SMS_GATEWAY_FIELDS: parsedBy(
    (text) => z.record(z.string(), z.json()).parse(JSON.parse(text)),
    'must be a JSON object, such as {"to":"{digits}","msg":"{text}"}',
  )
    .refine(
      (fields) => namesNumberAndText(blanksIn(fields)),
      'must hold {text}, and {phone} or {digits}',
    )
    .default({ phone: '{phone}', text: '{text}' }),
  SMS_GATEWAY_USER: z.string().optional(),
  SMS_GATEWAY_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be Latin letters, digits and punctuation, with no spaces')
    .optional(),
  SMS_GATEWAY_SUCCESS: parsedBy(
    (text) => new RegExp(text),
    'must be a regular expression, such as "status":\\s*"OK"',
  ).optional(),
  SMS_PREFIXES: z
    .string()
    .regex(/^\+\d+(\s*,\s*\+\d+)*$/, 'must be a list of how numbers start, such as +7, +375')
    .transform(splitList)
    .default(['+7']),
};

const isFlat = (fields) => Object.values(fields).every((value) => typeof value !== 'object');

export const smsGatewayRules = [
  z.refine(
    (values) =>
      values.SMS_GATEWAY_TOKEN ||
      !(values.SMS_GATEWAY_USER || blanksIn(values.SMS_GATEWAY_FIELDS).has('token')),
    { path: ['SMS_GATEWAY_TOKEN'], error: 'is required with SMS_GATEWAY_USER or a {token} field' },
  ),
  z.refine((values) => values.SMS_GATEWAY_FORMAT === 'json' || isFlat(values.SMS_GATEWAY_FIELDS), {
    path: ['SMS_GATEWAY_FIELDS'],
    error: 'can hold lists and objects only with SMS_GATEWAY_FORMAT=json',
  }),
];

/** What `createHttpSmsGateway` takes, or undefined when texts are only printed. */
export const smsGatewaySettings = (values) =>
  values.SMS_GATEWAY_URL && {
    url: values.SMS_GATEWAY_URL,
    format: values.SMS_GATEWAY_FORMAT,
    fields: values.SMS_GATEWAY_FIELDS,
    user: values.SMS_GATEWAY_USER,
    token: values.SMS_GATEWAY_TOKEN,
    success: values.SMS_GATEWAY_SUCCESS,
    prefixes: values.SMS_PREFIXES,
  };
