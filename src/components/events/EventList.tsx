import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { shelve } from '~/client/events/shelves';
import { type EventView, scheduleOf } from '~/protocol/event';
import { shownStatus } from '~/protocol/event-rules';
import { Heading } from '~/src/components/ui/Text';
import { sizes, space } from '~/src/styles/theme';
import { EventRow } from './EventRow';

interface Props {
  events: readonly EventView[];
  now: number;
  header: ReactElement;
  empty: ReactElement | undefined;
  footer: ReactElement | undefined;
  onOpen: (event: EventView) => void;
  onEndReached: () => void;
}

export function EventList(props: Props): ReactNode {
  const { events, now, header, empty, footer, onOpen, onEndReached } = props;
  const { t } = useTranslation();
  return (
    <SectionList
      sections={shelve(events, now)}
      keyExtractor={(event) => event.id}
      renderSectionHeader={({ section: { key } }) => (
        <Heading
          level={2}
          variant="overline"
          tone={key === 'live' ? 'spotlight' : 'quiet'}
          style={styles.section}
        >
          {t(`home.sections.${key}`)}
        </Heading>
      )}
      renderItem={({ item }) => (
        <EventRow
          event={item}
          status={shownStatus(scheduleOf(item), now)}
          onPress={() => onOpen(item)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.column + 2 * space.edge,
    alignSelf: 'center',
    paddingHorizontal: space.edge,
    paddingBottom: space.xl,
  },
  section: { paddingTop: space.edge, paddingBottom: space.md, paddingHorizontal: space.xs },
});
