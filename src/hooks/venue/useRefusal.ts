import { useEffect, useState } from 'react';
import { Failure } from '~/client/failure';
import { failureText } from '~/client/format/failure-text';
import type { LiveConnection } from '~/client/live-connection';
import { SECOND } from '~/protocol/limits';
import { REFUSED } from '~/protocol/socket';
import { useFlash } from '~/src/hooks/useFlash';

const SHOWN_MS = 5 * SECOND;

/** For a moment, why the server turned down a request that has no reply. */
export function useRefusal(live: LiveConnection): string | null {
  const [text, setText] = useState<string | null>(null);
  const [shown, flash] = useFlash(SHOWN_MS);
  useEffect(
    () =>
      live.on(REFUSED, (body) => {
        // Nobody types these requests, so bad input is the app's fault and no news to its user.
        if (body.code === 'invalid_input') return console.warn('The server refused:', body.message);
        setText(failureText(new Failure(body)));
        flash();
      }),
    [live, flash],
  );
  return shown ? text : null;
}
