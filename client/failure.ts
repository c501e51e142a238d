import { say } from '~/locales';
import type { ErrorBody, ErrorCode } from '~/protocol/errors';

/** The server's refusal, or `network` when it gave no answer. A later server may have more, so never assume that these are all. */
export type FailureCode = ErrorCode | 'network';

export class Failure extends Error {
  readonly code: FailureCode;
  readonly fields: Record<string, string>;

  constructor(
    readonly body: ErrorBody,
    options?: { cause: unknown },
  ) {
    super(body.message, options);
    this.name = 'Failure';
    this.code = body.code as FailureCode;
    this.fields = body.fields ?? {};
  }
}

const ownFailure = (
  code: FailureCode,
  key: 'errors.network' | 'refusals.signIn',
  cause?: unknown,
): Failure => new Failure({ code, key, message: say({ key }) }, { cause });

export const networkFailure = (cause: unknown): Failure =>
  ownFailure('network', 'errors.network', cause);
export const signedOut = (): Failure => ownFailure('unauthorized', 'refusals.signIn');

export const failureCode = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'internal';

const PASSING: FailureCode[] = [
  'network',
  'rate_limited',
  'busy',
  'internal',
  'mail_unavailable',
  'storage_unavailable',
];

/** Whether asking the very same again later can succeed. */
export const mayPass = (error: unknown): boolean => PASSING.includes(failureCode(error));
