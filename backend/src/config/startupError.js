/** A failure that the operator can mend from its message alone, so it is printed with no stack. */
export class StartupError extends Error {
  name = 'StartupError';
}
