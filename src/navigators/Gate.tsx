import type { ReactNode } from 'react';
import { useAccount } from '~/src/hooks/account/AccountProvider';
import { MeContext } from '~/src/hooks/account/useMe';
import type { WaitingLink } from '~/src/hooks/account/useSignInLink';
import { useMeQuery } from '~/src/hooks/queries/me';
import { AvatarBuilder } from '~/src/screens/AvatarScreen';
import { PendingScreen } from '~/src/screens/PendingScreen';
import { SignInLinkScreen } from '~/src/screens/SignInLinkScreen';
import { SignInScreen } from '~/src/screens/SignInScreen';
import type { Routes } from '~/src/types/navigation';

interface Props {
  /** The join link that waits behind the gate, if any. */
  invitation: Routes['Join'] | undefined;
  onInvited: (joinCode: string) => void;
  signInLink: WaitingLink;
  children: ReactNode;
}

/**
 * Stands in for the stack until the user is signed in and has an avatar. The stack keeps its route
 * meanwhile, and a browser its address, so a join link survives both steps and a reload.
 */
export function Gate({ invitation, onInvited, signInLink, children }: Props): ReactNode {
  const { signInNumber } = useAccount();
  const { link, open, close } = signInLink;
  if (link) {
    // The join link that was opened on this device comes before the one that the mail carries.
    const joinCode = invitation ? undefined : link.joinCode;
    const goOn = (): void => {
      if (joinCode) onInvited(joinCode);
      close();
    };
    return <SignInLinkScreen link={{ ...link, joinCode }} onDone={goOn} onCancel={close} />;
  }
  if (signInNumber === null) return <SignInScreen invitation={invitation} onLink={open} />;
  return <Member key={signInNumber}>{children}</Member>;
}

function Member({ children }: { children: ReactNode }): ReactNode {
  const query = useMeQuery();
  const me = query.data;
  if (!me) return <PendingScreen query={query} />;
  return (
    <MeContext value={me}>{me.avatar && me.displayName ? children : <AvatarBuilder />}</MeContext>
  );
}
