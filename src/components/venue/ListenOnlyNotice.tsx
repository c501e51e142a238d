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
  onHelp?: () => void;
}

export function ListenOnlyNotice({ microphone, floating, onHelp }: Props): ReactNode {
  const { t } = useTranslation();
  const { problem, openSettings } = microphone;
  const remedy = openSettings ?? onHelp;
  if (!problem) return null;
  return (
    <Notice
      floating={floating}
      icon="muted"
      title={t('microphone.listenOnly')}
      text={t(`microphone.problems.${problem}`)}
    >
      {problem === 'denied' && remedy && (
        <Button
          compact
          label={t(openSettings ? 'microphone.settings' : 'microphone.howToAllow')}
          onPress={remedy}
        />
      )}
    </Notice>
  );
}

/** Why the microphone does not open, and what to do about it. */
export function MicrophoneHelp({ microphone }: { microphone: Microphone }): ReactNode {
  const { t } = useTranslation();
  const steps = microphone.openSettings
    ? [t('microphone.openSettings')]
    : t('microphone.steps', { returnObjects: true }).map((step, at) => `${at + 1}. ${step}`);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={shared.panelBody}>
      <ListenOnlyNotice microphone={microphone} />
      {microphone.problem === 'denied' && steps.map((step) => <Text key={step}>{step}</Text>)}
      <Text tone="quiet">{t('microphone.meanwhile')}</Text>
    </ScrollView>
  );
}
