import { Refusal } from '@turnkey/domain/errors';

// Each is loaded when first needed: a confirmation has no use for the readers.
const JOBS = {
  preview: async (input) => (await import('./preview.js')).previewJson(input),
  confirmation: async (input) => (await import('./confirmation.js')).readConfirmation(input),
};

export default async function work({ job, input }) {
  try {
    return { result: await JOBS[job]({ ...input, bytes: Buffer.from(input.bytes ?? []) }) };
  } catch (error) {
    // An error loses its own fields between threads.
    if (error instanceof Refusal) return { refusal: { ...error } };
    throw error;
  }
}
