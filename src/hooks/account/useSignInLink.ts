import { useState } from 'react';
import type { SignInLink } from '~/protocol/sign-in-link';
import { forgetOpenedLink, takeOpenedLink } from './openedLink';

export interface WaitingLink {
  link: SignInLink | null;
  open: (link: SignInLink) => void;
  close: () => void;
}

/** The link that waits for a tap. Call it above the navigator, which would keep the secret in the address. */
export function useSignInLink(): WaitingLink {
  const [link, setLink] = useState(takeOpenedLink);
  return {
    link,
    open: setLink,
    close() {
      forgetOpenedLink();
      setLink(null);
    },
  };
}
