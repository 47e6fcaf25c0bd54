/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const badInput = (message: string): ApiError => new ApiError(400, 'bad_input', message);
export const needsPro = (message: string): ApiError => new ApiError(402, 'needs_pro', message);
export const forbidden = (message: string): ApiError => new ApiError(403, 'forbidden', message);
export const conflict = (message: string): ApiError => new ApiError(409, 'conflict', message);

/** The same answer for what does not exist and for what is someone else's. */
export const notFound = (what: string): ApiError =>
  new ApiError(404, 'not_found', `That ${what} does not exist, or you have no access to it.`);

/** Something the operator can put right. The program prints its message as one line and exits. */
export class SetupError extends Error {}
