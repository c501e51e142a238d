import { useEffect, useState } from 'react';
import * as z from 'zod';
import { codeReplySchema } from '~/protocol/auth';
import { LIMITS } from '~/protocol/limits';
import { useAccount } from './AccountProvider';

const STORED_AS = 'sentCode';

const sentCodeSchema = codeReplySchema.extend({ email: z.string(), sentAt: z.number() });
export type SentCode = z.infer<typeof sentCodeSchema>;

interface SignIn {
  sent: SentCode | null;
  requestCode: (request: { email: string; server: string }) => Promise<void>;
  verify: (request: { email: string; code: string }) => Promise<void>;
  startOver: () => void;
}

export function useSignIn(): SignIn {
  const { account, api } = useAccount();
  const [sent, setSent] = useState<SentCode | null>(null);
  const remember = (code: SentCode | null): void => {
    setSent(code);
    account.storage.write(STORED_AS, code);
  };

  // A phone may close the app while its user is away reading the mail.
  useEffect(() => {
    void account.storage.read(STORED_AS, sentCodeSchema).then((code) => {
      if (code && Date.now() - code.sentAt < LIMITS.signInCodeLifetimeMs) setSent(code);
    });
  }, [account]);

  return {
    sent,
    async requestCode({ email, server }) {
      const { delivery } = await (await account.chooseServer(server)).requestCode(email);
      remember({ email, delivery, sentAt: Date.now() });
    },
    async verify({ email, code }) {
      await api.signIn(email, code);
      remember(null);
    },
    startOver: () => remember(null),
  };
}
