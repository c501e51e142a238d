import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/src/components/ui/Button';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import type { Action } from '~/src/types/forms';

/** The way out of the first Avatar Builder, for someone who used the wrong address. */
export function SignedInAs({ email, signOut }: { email: string; signOut: Action }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={shared.tightRow}>
      <Text variant="caption" tone="quiet" style={shared.grow}>
        {t('avatar.signedInAs', { email })}
      </Text>
      <Button compact label={t('profile.signOut')} busy={signOut.busy} onPress={signOut.run} />
    </View>
  );
}
