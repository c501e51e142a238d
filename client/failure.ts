import type { ErrorBody, ErrorCode } from '~/protocol/errors';

/** The server's refusal, or `network` when it gave no answer. */
export type FailureCode = ErrorCode | 'network';

export class Failure extends Error {
  readonly code: FailureCode;
  readonly fields: Record<string, string>;

  constructor(body: Omit<ErrorBody, 'code'> & { code: FailureCode }, options?: { cause: unknown }) {
    super(body.message, options);
    this.name = 'Failure';
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export const networkFailure = (cause: unknown): Failure =>
  new Failure({ code: 'network', message: 'The server could not be reached' }, { cause });

export const failureCode = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'internal';
