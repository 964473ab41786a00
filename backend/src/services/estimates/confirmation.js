import { requireItemRoom } from '@turnkey/domain/budget/rules';
import { Refusal } from '@turnkey/domain/errors';
import { importSchema } from '@turnkey/domain/schemas/budgetImport';
import { validate } from '@turnkey/domain/schemas/validate';
import { requireShallow } from '../jsonDepth.js';

// Several times what a line brings, even when a whole preview is sent back.
const VALUES_PER_LINE = 100;
const [QUOTE, BACKSLASH, ...STARTS_VALUE] = Buffer.from('"\\,{[');

/** About how many values a JSON text holds, without making any of them. */
function countValues(bytes) {
  let values = 0;
  let inText = false;
  for (let at = 0; at < bytes.length; at += 1) {
    if (bytes[at] === BACKSLASH) at += 1;
    else if (bytes[at] === QUOTE) inText = !inText;
    else if (!inText && STARTS_VALUE.includes(bytes[at])) values += 1;
  }
  return values;
}

function parse(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes) || '{}');
  } catch {
    throw new Refusal('unreadable_request');
  }
}

/** The checked body of an import. */
export function readConfirmation({ bytes, language }) {
  requireItemRoom(0, countValues(bytes) / VALUES_PER_LINE);
  const body = parse(bytes);
  requireShallow(body);
  return validate(importSchema, body, language);
}
