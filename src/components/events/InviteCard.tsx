import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '~/src/components/ui/Button';
import { IconLine } from '~/src/components/ui/IconLine';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import type { Invitation } from '~/src/types/events';

interface Props extends Invitation {
  /** Inviting is the screen's main action. */
  main?: boolean;
  /** Under the buttons. */
  children?: ReactNode;
}

export function InviteCard({
  main,
  code,
  url,
  localOnly,
  copyState,
  copy,
  share,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const copied = copyState === 'copied';
  return (
    <View style={shared.card}>
      <View style={styles.words}>
        <Text variant="overline" tone="quiet" center>
          {t('invite.code')}
        </Text>
        <Text variant="code" tone="brass" center selectable testID="join-code">
          {code}
        </Text>
        <Text variant="caption" tone="quiet" center selectable>
          {url}
        </Text>
      </View>
      <View style={shared.wrap}>
        <Button
          kind={main && !share ? 'main' : 'secondary'}
          icon={copied ? 'check' : 'copy'}
          label={t(copied ? 'invite.copied' : 'invite.copy')}
          onPress={copy}
          style={styles.button}
        />
        {share && (
          <Button
            kind={main ? 'main' : 'secondary'}
            icon="share"
            label={t('invite.share')}
            onPress={share}
            style={styles.button}
          />
        )}
      </View>
      {copyState === 'failed' && <ErrorNotice text={t('invite.copyFailed')} />}
      {localOnly && <IconLine icon="alert" text={t('invite.localOnly')} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs }, button: { flexGrow: 1 } });
