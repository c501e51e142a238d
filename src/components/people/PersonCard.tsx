import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '~/protocol/people';
import { Portrait } from '~/src/components/avatar/Portrait';
import { Tag } from '~/src/components/ui/Badge';
import { Spotlight } from '~/src/components/ui/Spotlight';
import { Heading, Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import { jobOf, PersonTags } from './PersonTags';

interface Props {
  person: Person;
  zoneName: string | undefined;
}

export function PersonCard({ person, zoneName }: Props): ReactNode {
  const { t } = useTranslation();
  const job = jobOf(person);
  return (
    <View style={[shared.card, styles.card]}>
      <Spotlight />
      <Portrait avatar={person.avatar} size={80} />
      <View style={styles.words}>
        <Heading level={2} variant="heading" center>
          {person.displayName}
        </Heading>
        {!!job && (
          <Text tone="quiet" center>
            {job}
          </Text>
        )}
      </View>
      <View style={[shared.wrap, shared.centered]}>
        <Tag label={zoneName ?? t('people.away')} tone={zoneName ? 'mint' : 'quiet'} />
        <PersonTags person={person} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md, overflow: 'hidden' },
  words: { alignSelf: 'stretch' },
});
