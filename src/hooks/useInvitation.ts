import { useTranslation } from 'react-i18next';
import { isLoopback } from '~/client/account/server-address';
import type { EventView } from '~/protocol/event';
import { SECOND } from '~/protocol/limits';
import type { Invitation } from '~/src/types/events';
import { copyText, shareText } from './device/sharing';
import { useAction } from './useAction';
import { useFlash } from './useFlash';

/** Null for an event that has no code yet. */
export function useInvitation({ title, joinCode, joinUrl }: EventView): Invitation | null {
  const { t } = useTranslation();
  const [copied, flashCopied] = useFlash(2.5 * SECOND);
  const copy = useAction(copyText, flashCopied);
  if (!joinCode || !joinUrl) return null;
  const message = t('invite.message', { title, url: joinUrl, code: joinCode });
  return {
    code: joinCode,
    url: joinUrl,
    localOnly: isLoopback(joinUrl),
    copyState: copy.error ? 'failed' : copied ? 'copied' : 'idle',
    copy: () => copy.run(joinUrl),
    // Closing the share sheet rejects, and is no error.
    share: shareText && (() => void shareText?.(message).catch(() => undefined)),
  };
}
