import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '~/src/components/ui/Button';
import { Notice } from '~/src/components/ui/Notice';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import type { Microphone } from '~/src/types/world';

interface Props {
  microphone: Microphone;
  floating?: boolean;
  /** Shows MicrophoneHelp, where the settings cannot be opened. */
  onHelp: () => void;
}

export function ListenOnlyNotice({ microphone, floating, onHelp }: Props): ReactNode {
  const { t } = useTranslation();
  const { problem, openSettings } = microphone;
  if (!problem) return null;
  return (
    <Notice
      floating={floating}
      icon="muted"
      title={t('microphone.listenOnly')}
      text={t(`microphone.problems.${problem}`)}
    >
      {problem === 'denied' && (
        <Button
          compact
          label={t(openSettings ? 'microphone.settings' : 'microphone.howToAllow')}
          onPress={openSettings ?? onHelp}
        />
      )}
    </Notice>
  );
}

export function MicrophoneHelp(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={shared.panelBody}>
      {t('microphone.steps', { returnObjects: true }).map((step, at) => (
        <Text key={step}>{`${at + 1}. ${step}`}</Text>
      ))}
      <Text tone="quiet">{t('microphone.meanwhile')}</Text>
    </ScrollView>
  );
}
