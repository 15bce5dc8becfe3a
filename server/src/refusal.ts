import type { ErrorAnswer } from '@lookbook/core/api/errors';

type Details = Omit<ErrorAnswer, 'error'> & { field?: string };

/** A call that is turned down for a reason which its sender can be shown. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    private readonly details: Details = {},
  ) {
    super(message);
  }

  get answer(): ErrorAnswer {
    const { field, ...rest } = this.details;
    return { error: { code: this.code, message: this.message, field }, ...rest };
  }
}

export const invalid = (message: string, field?: string) =>
  new Refusal(400, 'invalid', message, { field });

export const signedOut = (accountDeleted = false) =>
  accountDeleted
    ? new Refusal(401, 'signed_out', 'This account has been deleted.', { accountDeleted })
    : new Refusal(401, 'signed_out', 'Sign in to continue.');

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

/** Also for what exists but is not the caller's to see: the two must look alike. */
export const notFound = (thing: string) =>
  new Refusal(404, 'not_found', `That ${thing} could not be found.`);

export const conflict = (code: string, message: string, details?: Details) =>
  new Refusal(409, code, message, details);

export const idTaken = () => conflict('id_taken', 'That id is already in use.', { field: 'id' });

export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);
