import type { Refusal } from '@swim/domain/api/replies';
import { isAxiosError } from 'axios';

export const NEEDS_CONNECTION = 'Needs connection — try later';

/** A call that did not succeed. `status` is absent when the server never answered. */
export class CallFailure extends Error {
  constructor(
    message: string,
    readonly code: string,
    readonly status?: number,
    readonly ids: string[] = [],
  ) {
    super(message);
  }
}

/** Keeps only what can be shown: an axios error carries the request, and so the token. */
export function toCallFailure(error: unknown): CallFailure {
  const failed = isAxiosError<Partial<Refusal> | undefined>(error) ? error : undefined;
  const refusal = failed?.response?.data?.error;
  if (refusal?.message) {
    return new CallFailure(refusal.message, refusal.code, failed?.response?.status, refusal.ids);
  }
  const timedOut = failed?.code === 'ECONNABORTED' || failed?.code === 'ETIMEDOUT';
  return timedOut
    ? new CallFailure('The server took too long to answer.', 'timeout')
    : new CallFailure(NEEDS_CONNECTION, 'unreachable');
}
