import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Toggle } from '~/src/components/forms/Toggle';
import { ConfirmButton } from '~/src/components/ui/Confirm';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { colors, space } from '~/src/styles/theme';
import type { Action } from '~/src/types/forms';

interface Props {
  closed: boolean;
  close: Action<boolean>;
  changeCode: Action;
  disabled?: boolean;
}

export function DoorControls({ closed, close, changeCode, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <Toggle
        label={t('invite.closeDoors')}
        hint={t(closed ? 'invite.doorsClosed' : 'invite.doorsOpen')}
        value={closed}
        disabled={disabled}
        onChange={close.run}
      />
      <ErrorNotice text={close.error} />
      <ConfirmButton
        compact
        kind="secondary"
        icon="shuffle"
        label={t('invite.changeCode')}
        question={t('invite.changeCodeQuestion', { returnObjects: true })}
        action={changeCode}
        disabled={disabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.md,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
});
