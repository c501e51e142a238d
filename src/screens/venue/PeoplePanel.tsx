import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { failureText } from '~/client/format/failure-text';
import { zoneName } from '~/client/format/zone-name';
import { loadMore } from '~/client/pages';
import type { Person } from '~/protocol/people';
import { can } from '~/protocol/permissions';
import { TextField } from '~/src/components/forms/TextField';
import { HostActions } from '~/src/components/people/HostActions';
import { PersonCard } from '~/src/components/people/PersonCard';
import { PersonRow } from '~/src/components/people/PersonRow';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { Panel } from '~/src/components/ui/Panel';
import { EmptyState, Loading } from '~/src/components/ui/States';
import { useModerate, usePeople, usePerson } from '~/src/hooks/queries/people';
import { useGoTo } from '~/src/hooks/venue/useGoTo';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import type { Action } from '~/src/types/forms';
import type { HudRow, RowPanelProps } from '~/src/types/hud';

export const peopleRow: HudRow = {
  place: 'dock',
  useControl({ world, open }) {
    const { t } = useTranslation();
    useEffect(() => world.on('tap', open), [world, open]);
    return { icon: 'people', caption: t('people.title'), onPress: open };
  },
  Panel: PeoplePanel,
};

/** The list, or one person: the row that was tapped in it, or the `subject` whose avatar was. */
function PeoplePanel({ event, visit, subject, frame }: RowPanelProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [listed, setListed] = useState<Person>();
  const common = { event, visit, goTo: useGoTo(visit, frame.onClose) };
  const id = listed?.id ?? subject;
  return id ? (
    <Panel {...frame} title={t('people.details')} onBack={listed && (() => setListed(undefined))}>
      <Details {...common} id={id} listed={listed} />
    </Panel>
  ) : (
    <Panel {...frame} tall title={t('people.title')}>
      <List {...common} search={search} onSearch={setSearch} onOpen={setListed} />
    </Panel>
  );
}

interface CommonProps extends Pick<RowPanelProps, 'event' | 'visit'> {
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

interface ListProps extends CommonProps {
  search: string;
  onSearch: (search: string) => void;
  onOpen: (person: Person) => void;
}

function List(props: ListProps): ReactNode {
  const { event, visit, goTo, search, onSearch, onOpen } = props;
  const { t } = useTranslation();
  const [sought] = useDebounce(search.trim(), 200);
  const people = usePeople(visit, sought);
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
        // Each search starts at the top.
        key={sought}
        testID="people"
        data={people.data}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            isSelf={item.id === visit.userId}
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

function Details(props: CommonProps & { id: string; listed?: Person }): ReactNode {
  const { event, visit, goTo, id, listed } = props;
  const { t } = useTranslation();
  const isSelf = visit.userId === id;
  const standing = useStore(visit.state, (state) => state.standing);
  const query = usePerson(visit, id, listed);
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
      {person && can(standing, 'people.moderate', person) && (
        <HostActions person={person} moderate={moderate} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.edge, paddingBottom: space.sm, gap: space.sm },
  list: { paddingHorizontal: space.edge, paddingBottom: space.edge },
});
