import type { ReactNode } from 'react';
import { useAccount } from '~/src/hooks/account/AccountProvider';
import { MeContext } from '~/src/hooks/account/useMe';
import { useMeQuery } from '~/src/hooks/queries/me';
import { AvatarBuilder } from '~/src/screens/AvatarScreen';
import { PendingScreen } from '~/src/screens/PendingScreen';
import { SignInScreen } from '~/src/screens/SignInScreen';
import type { Routes } from '~/src/types/navigation';

interface Props {
  /** The join link that waits behind the gate, if any. */
  invitation: Routes['Join'] | undefined;
  children: ReactNode;
}

/**
 * Stands in for the stack until the user is signed in and has an avatar. The stack keeps its route
 * meanwhile, and a browser its address, so a join link survives both steps and a reload.
 */
export function Gate({ invitation, children }: Props): ReactNode {
  const { signedIn } = useAccount();
  return signedIn ? <Member>{children}</Member> : <SignInScreen invitation={invitation} />;
}

function Member({ children }: { children: ReactNode }): ReactNode {
  const query = useMeQuery();
  const me = query.data;
  if (!me) return <PendingScreen query={query} />;
  return (
    <MeContext value={me}>{me.avatar && me.displayName ? children : <AvatarBuilder />}</MeContext>
  );
}
