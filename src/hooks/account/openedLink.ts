import type { SignInLink } from '~/protocol/sign-in-link';

/** A mail's link opens the browser, so the phone app gets one only by pasting. */
export const takeOpenedLink = (): SignInLink | null => null;

export const forgetOpenedLink = (): void => undefined;
