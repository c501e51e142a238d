import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';
import { Button } from '~/src/components/ui/Button';
import { IconLine } from '~/src/components/ui/IconLine';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import type { Microphone } from '~/src/types/world';
import { LevelMeter } from './LevelMeter';

const HINTS = {
  starting: 'lobby.allowMicrophone',
  on: 'lobby.saySomething',
  paused: 'microphone.paused.text',
} as const;

interface Props {
  microphone: Microphone;
  level: StoreApi<number>;
  tone: 'left' | 'right' | 'done';
  onTestTone: () => void;
}

export function SoundCheck({ microphone, level, tone, onTestTone }: Props): ReactNode {
  const { t } = useTranslation();
  const { state } = microphone;
  const checking = state !== 'off';
  return (
    <View style={styles.check}>
      <IconLine icon="earphones" text={t('lobby.earphones')} />
      <View style={shared.wrap}>
        <Button
          compact
          icon="microphone"
          label={t(checking ? 'lobby.stopCheck' : 'lobby.checkMicrophone')}
          onPress={checking ? microphone.close : microphone.open}
          style={styles.button}
        />
        <Button
          compact
          icon="sound"
          label={t(`lobby.tone.${tone}`)}
          onPress={onTestTone}
          style={styles.button}
        />
      </View>
      {checking && (
        <View style={shared.tightStack}>
          <LevelMeter level={level} />
          <Text variant="caption" tone="quiet" center>
            {t(HINTS[state])}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  check: { gap: space.md },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
