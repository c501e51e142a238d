import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useUnloadWarning } from '~/src/hooks/device/useUnloadWarning';

export interface DiscardGuard {
  asking: boolean;
  discard: () => void;
  stay: () => void;
  /** Lets the next departure through, as after a save. */
  release: () => void;
}

/** Holds the screen until the user agrees to lose what they changed. */
export function useDiscardGuard(changed: boolean): DiscardGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [departure, setDeparture] = useState<NavigationAction | null>(null);
  useUnloadWarning(changed);
  usePreventRemove(changed, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setDeparture(data.action);
  });
  return {
    asking: departure !== null,
    discard() {
      setDeparture(null);
      if (departure) navigation.dispatch(departure);
    },
    stay: () => setDeparture(null),
    release() {
      released.current = true;
    },
  };
}
