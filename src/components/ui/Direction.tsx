import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shared } from '~/src/styles/shared';

/** Lays its children out the way that the app's language runs, which need not be the device's. */
export function Direction({ children }: { children: ReactNode }): ReactNode {
  const direction = useTranslation().i18n.dir();
  return <View style={[shared.fill, { direction }]}>{children}</View>;
}
