import type { PersonPatch } from '~/protocol/people';

export type Moderation = PersonPatch | 'remove' | 'readmit';

export interface Invitation {
  code: string;
  url: string;
  /** The link names the server's own machine, so it leads nowhere from any other. */
  localOnly: boolean;
  copyState: 'idle' | 'copied' | 'failed';
  copy: () => void;
  /** Null where there is no share sheet. */
  share: (() => void) | null;
}
