import type { ErrorAnswer, HandledErrorCode } from '@lookbook/core/api/errors';

/** Our server's own "no", with a message that is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly answer: ErrorAnswer,
  ) {
    super(answer.error.message);
  }

  get code(): string {
    return this.answer.error.code;
  }

  is(code: HandledErrorCode): boolean {
    return this.code === code;
  }

  /** Sending the same call again would get the same answer. */
  get isFinal(): boolean {
    return this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

/** No answer came, or one from something else: a proxy, a captive portal, a wrong address. */
export class UnreachableError extends Error {
  constructor(readonly status?: number) {
    super(status ? `Something other than the server answered (${status})` : 'No answer');
  }
}

export const isNotFound = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 404;
