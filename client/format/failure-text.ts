import { t } from 'i18next';
import { Failure } from '~/client/failure';

/** What to tell the user. The server's own message names the cause, so it is the default. */
export function failureText(error: unknown): string {
  if (!(error instanceof Failure)) return t('errors.unexpected');
  if (error.code === 'network' || error.code === 'event_full') return t(`errors.${error.code}`);
  return error.message;
}
