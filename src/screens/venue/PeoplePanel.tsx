import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { failureText } from '~/client/format/failure-text';
import { zoneName } from '~/client/format/zone-name';
import type { EventView } from '~/protocol/event';
import type { Person } from '~/protocol/people';
import type { Headcount } from '~/protocol/socket';
import { TextField } from '~/src/components/forms/TextField';
import { HostActions } from '~/src/components/people/HostActions';
import { PersonCard } from '~/src/components/people/PersonCard';
import { PersonRow } from '~/src/components/people/PersonRow';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { EmptyState, Loading } from '~/src/components/ui/States';
import { useMe } from '~/src/hooks/account/useMe';
import { loadMore } from '~/src/hooks/queries/pages';
import { useModerate, usePeople, usePerson } from '~/src/hooks/queries/people';
import { useDebounced } from '~/src/hooks/useDebounced';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import type { Action } from '~/src/types/forms';

interface CommonProps {
  event: EventView;
  headcount: Headcount;
  goTo: Action<{ personId: string }>;
}

function LoadFailure({ query }: { query: Pick<UseQueryResult, 'error' | 'refetch'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="rose" text={query.error && failureText(query.error)}>
      <Button compact label={t('common.retry')} onPress={() => void query.refetch()} />
    </Notice>
  );
}

interface PeopleProps extends CommonProps {
  search: string;
  onSearch: (search: string) => void;
  onOpen: (person: Person) => void;
}

export function PeoplePanel(props: PeopleProps): ReactNode {
  const { event, headcount, goTo, search, onSearch, onOpen } = props;
  const { t } = useTranslation();
  const selfId = useMe().id;
  const people = usePeople(event.id, useDebounced(search.trim(), 200), headcount);
  const nobody = <EmptyState title={t('people.nobody')} text={t('people.nobodyText')} />;
  return (
    <View style={shared.fill}>
      <View style={styles.search}>
        <TextField
          label={t('people.search')}
          hideLabel
          placeholder={t('people.searchHint')}
          inputMode="search"
          autoCorrect={false}
          maxLength={200}
          value={search}
          onChange={onSearch}
        />
        <ErrorNotice text={goTo.error} />
        <LoadFailure query={people} />
      </View>
      <FlatList
        testID="people"
        data={people.data}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            isSelf={item.id === selfId}
            zoneName={zoneName(event, item.zoneId)}
            onOpen={onOpen}
            onGoTo={goTo.run}
          />
        )}
        ListEmptyComponent={people.data ? nobody : undefined}
        ListFooterComponent={
          people.isLoading || people.isFetchingNextPage ? <Loading /> : undefined
        }
        onEndReached={() => loadMore(people)}
        initialNumToRender={10}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

export function PersonPanel(props: CommonProps & { id: string; listed?: Person }): ReactNode {
  const { event, headcount, goTo, id, listed } = props;
  const { t } = useTranslation();
  const isSelf = useMe().id === id;
  const query = usePerson(event.id, id, listed, headcount);
  const moderate = useModerate(event.id, id);
  const person = query.data;
  return (
    <ScrollView contentContainerStyle={[shared.panelBody, shared.tightStack]}>
      <LoadFailure query={query} />
      {query.isLoading && <Loading />}
      {person && <PersonCard person={person} zoneName={zoneName(event, person.zoneId)} />}
      <ErrorNotice text={goTo.error} />
      {person?.zoneId && !isSelf && (
        <Button
          kind="main"
          label={t('people.goTo')}
          busy={goTo.busy}
          onPress={() => goTo.run({ personId: id })}
        />
      )}
      {person && event.role === 'organizer' && !isSelf && (
        <HostActions person={person} moderate={moderate} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.edge, paddingBottom: space.sm, gap: space.sm },
  list: { paddingHorizontal: space.edge, paddingBottom: space.edge },
});
