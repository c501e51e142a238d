import { createContext, use } from 'react';
import type { Me } from '~/protocol/profile';

export const MeContext = createContext<Me | null>(null);

/** The signed-in user. Every route is drawn behind the gate that provides it. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}
