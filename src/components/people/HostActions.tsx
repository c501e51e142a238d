import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '~/protocol/people';
import { can } from '~/protocol/permissions';
import { Button } from '~/src/components/ui/Button';
import { ConfirmButton } from '~/src/components/ui/Confirm';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import type { Moderation } from '~/src/types/events';
import type { Action } from '~/src/types/forms';

interface Props {
  person: Person;
  moderate: Action<Moderation>;
}

/** What a moderator can do about someone of a lower role. */
export function HostActions({ person, moderate }: Props): ReactNode {
  const { t } = useTranslation();
  const { role, muted, speech, silenced, presenter, displayName: name } = person;
  const run = (change: Moderation) => () => moderate.run(change);
  const mutedWithRoom = muted && speech !== 'muted';
  return (
    <View style={shared.tightStack}>
      <ErrorNotice text={moderate.error} />
      {person.removed ? (
        <Button label={t('host.readmit')} onPress={run('readmit')} />
      ) : (
        <>
          <Button
            icon={muted ? 'microphone' : 'muted'}
            label={t(muted ? 'host.allow' : 'host.mute')}
            onPress={run({ muted: !muted })}
          />
          {muted && (
            <Text role="status" variant="caption" tone="quiet" center>
              {t(mutedWithRoom ? 'host.speech.default' : 'host.speech.muted')}
            </Text>
          )}
          {mutedWithRoom && (
            <Button icon="muted" label={t('host.keepMuted')} onPress={run({ muted: true })} />
          )}
          <Button
            icon="chat"
            label={t(silenced ? 'host.unsilence' : 'host.silence')}
            onPress={run({ silenced: !silenced })}
          />
          {!can({ role }, 'stage.present') && (
            <Button
              icon="star"
              label={t(presenter ? 'host.demote' : 'host.promote')}
              onPress={run({ presenter: !presenter })}
            />
          )}
          <ConfirmButton
            label={t('host.remove')}
            question={{
              ...t('people.questions.remove', { returnObjects: true }),
              title: t('people.questions.remove.title', { name }),
            }}
            action={{ ...moderate, run: run('remove'), busy: false, error: null }}
          />
        </>
      )}
    </View>
  );
}
