export const ERROR_STATUS = {
  invalid: 400,
  signed_out: 401,
  not_found: 404,
  conflict: 409,
  refused: 422,
  rate_limited: 429,
  internal: 500,
  model_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every failed reply from a function. */
export interface ErrorReply {
  error: { code: ErrorCode; message: string };
}

/** A failure whose message is fit to show to the user. */
export class BrollyError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Reads a failed database request. Brolly's SQL refuses with the code PT plus a status, and words for the user. */
export function databaseFailure(cause: { code: string; message: string }, status: number): BrollyError {
  const codes = Object.keys(ERROR_STATUS) as ErrorCode[];
  const refusal = codes.find((code) => cause.code === `PT${ERROR_STATUS[code]}`);
  if (refusal) return new BrollyError(refusal, cause.message);
  if (status === 401) return new BrollyError('signed_out', 'Please sign in again.', { cause });
  if (status === 0 || status === 429 || status >= 500) {
    return new BrollyError('unavailable', "Brolly can't be reached. Try again in a moment.", { cause });
  }
  return new BrollyError('internal', 'Something went wrong. Please try again.', { cause });
}
