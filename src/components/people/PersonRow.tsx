import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '~/protocol/people';
import { Portrait } from '~/src/components/avatar/Portrait';
import { Button } from '~/src/components/ui/Button';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { radius, space } from '~/src/styles/theme';
import { jobOf, PersonTags } from './PersonTags';

interface Props {
  person: Person;
  isSelf: boolean;
  /** Undefined while they are not in the venue. */
  zoneName: string | undefined;
  onOpen: (person: Person) => void;
  onGoTo: (destination: { personId: string }) => void;
}

export const PersonRow = memo(function PersonRow(props: Props): ReactNode {
  const { person, isSelf, zoneName, onOpen, onGoTo } = props;
  const { t } = useTranslation();
  const name = person.displayName;
  const job = jobOf(person);
  return (
    <View style={shared.tightRow}>
      <Tappable
        role="button"
        onPress={() => onOpen(person)}
        style={({ pressed }) => [shared.grow, shared.row, styles.person, pressed && shared.pressed]}
      >
        <Portrait avatar={person.avatar} size={48} />
        <View style={shared.grow}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          {!!job && (
            <Text variant="caption" tone="quiet" numberOfLines={1}>
              {job}
            </Text>
          )}
          <View style={[shared.wrap, styles.facts]}>
            <Text variant="caption" tone={zoneName ? 'mint' : 'quiet'}>
              {zoneName ?? t('people.away')}
            </Text>
            <PersonTags person={person} />
          </View>
        </View>
        {isSelf && (
          <Text variant="label" tone="quiet" style={styles.you}>
            {t('people.you')}
          </Text>
        )}
      </Tappable>
      {zoneName && !isSelf && (
        <Button
          compact
          label={t('people.goTo')}
          spoken={t('people.goToName', { name })}
          onPress={() => onGoTo({ personId: person.id })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  person: { paddingVertical: space.sm, borderRadius: radius.small },
  facts: { alignItems: 'center', rowGap: 2 },
  you: { paddingHorizontal: space.edge },
});
