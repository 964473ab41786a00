import * as z from 'zod';
import { CARD_TYPES, COLUMNS, DECISIONS } from '../board/cards.js';
import { LIMITS } from '../limits.js';
import { readMoney } from '../numbers.js';
import { withTextOrFiles } from './documents.js';
import {
  afterId,
  date,
  id,
  name,
  optionalText,
  perLanguage,
  readField,
  refusedAs,
} from './fields.js';

const column = z.enum(COLUMNS);
const ANSWERS = Object.values(DECISIONS).flat();

const cardFields = (language) =>
  z
    .strictObject({
      type: z.enum(CARD_TYPES),
      title: name,
      description: optionalText(LIMITS.descriptionLength),
      dueDate: date.nullable(),
      assigneeId: id.nullable(),
      amount: readField((value) =>
        value === null || value === '' ? null : readMoney(value, language),
      ),
    })
    .partial();

export const newCardSchema = perLanguage((language) =>
  cardFields(language).extend({
    id: id.optional(),
    title: name,
    column: column.optional(),
    afterId,
    status: z.enum(['draft', 'active']).optional(),
  }),
);

export const cardEditSchema = perLanguage((language) =>
  cardFields(language).extend({ status: z.literal('active').optional() }),
);

/** The form keeps a typed amount while another type is chosen, and does not read it then. */
export const cardFormSchema = perLanguage((language) =>
  z.preprocess(
    ({ amount, ...others }) => (others.type === 'invoice' ? { ...others, amount } : others),
    cardEditSchema[language],
  ),
);

export const cardMoveSchema = z.strictObject({
  column,
  // Where its author saw the card, which tells a reorder from a move however late it arrives.
  fromColumn: column.optional(),
  afterId,
  // False from a device whose user was not asked to confirm: it had not seen the decision.
  askAgain: z.boolean().optional(),
  // What its author saw go to the client.
  seenAs: z
    .strictObject({ type: z.enum(CARD_TYPES), amount: z.string().max(20).nullable() })
    .optional(),
  // Makes the move an Undo: the card's `clientDecision` before it was put in Waiting for client.
  formerDecision: z.enum(['none', ...ANSWERS]).optional(),
});

export const decisionSchema = z
  .strictObject({
    decision: z.enum(ANSWERS),
    answer: optionalText(LIMITS.commentLength).nullish(),
    // Of the card as the client read it.
    version: z.int().min(1).optional(),
  })
  .refine(({ decision, answer }) => decision !== 'answered' || answer, {
    ...refusedAs('answer_needed'),
    path: ['answer'],
  });

export const commentsReadSchema = z.strictObject({ lastId: id.optional() });

/** What is typed in the composer, which holds the files apart. */
export const commentTextSchema = z.strictObject({
  text: optionalText(LIMITS.commentLength).default(''),
  forClient: z.boolean().default(false),
});

export const newCommentSchema = withTextOrFiles(commentTextSchema);
