import { Refusal } from '../errors.js';

/** Picks the language's variant of a schema made with `perLanguage`; any other is used as it is. */
export const schemaIn = (schema, language) => schema[language] ?? schema;

function codeOf(issue) {
  if (issue.code === 'custom') return [issue.params.code, issue.params.params];
  if (issue.code === 'unrecognized_keys') return ['unknown_field', { name: issue.keys[0] }];
  if (issue.input == null || issue.input === '') return ['required'];
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return ['too_long', { limit: issue.maximum }];
  }
  if (issue.code === 'too_big') return ['list_too_long', { limit: issue.maximum }];
  if (issue.code === 'too_small') return ['required'];
  return [issue.format === 'date' ? 'invalid_date' : 'invalid_value'];
}

/** A zod issue as a Refusal, so that it is worded from our own catalogue. */
export function refusalOf(issue) {
  const [code, params] = codeOf(issue);
  const field = [...(issue.path ?? []), ...(issue.keys?.slice(0, 1) ?? [])].join('.');
  return new Refusal(code, { field: field || undefined, params });
}

/** The canonical form of `input`, or a Refusal for the first field at fault. */
export function validate(schema, input, language) {
  const result = schemaIn(schema, language).safeParse(input, { reportInput: true });
  if (!result.success) throw refusalOf(result.error.issues[0]);
  return result.data;
}
