import { DrizzleQueryError } from 'drizzle-orm';

/** A failed query's own message lists its parameters, which are users' data, so it is unwrapped. */
export function causeOf(error: unknown): Error {
  if (error instanceof DrizzleQueryError) return causeOf(error.cause);
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return error instanceof Error ? error : new Error(String(error));
}

export function logFailure(doing: string, error: unknown): void {
  console.error(`${doing}: ${causeOf(error).stack}`);
}
