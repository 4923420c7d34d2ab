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
