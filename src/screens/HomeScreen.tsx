import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureCode } from '~/client/failure';
import { failureText } from '~/client/format/failure-text';
import { loadMore } from '~/client/pages';
import { joinRequestSchema } from '~/protocol/join-code';
import { SECOND } from '~/protocol/limits';
import { EventList } from '~/src/components/events/EventList';
import { HomeLayout } from '~/src/components/events/HomeLayout';
import { JoinCard } from '~/src/components/events/JoinCard';
import { Button } from '~/src/components/ui/Button';
import { Notice } from '~/src/components/ui/Notice';
import { EmptyState, Loading } from '~/src/components/ui/States';
import { Heading } from '~/src/components/ui/Text';
import { useMe } from '~/src/hooks/account/useMe';
import { useIsOnline } from '~/src/hooks/device/useIsOnline';
import { useSchemaForm } from '~/src/hooks/forms/useSchemaForm';
import { useNow } from '~/src/hooks/queries/clock';
import { useEventCalls, useEvents } from '~/src/hooks/queries/events';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import type { ScreenProps } from '~/src/types/navigation';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { avatar } = useMe();
  const now = useNow(15 * SECOND);
  const { events, list } = useEvents(useIsFocused());
  const calls = useEventCalls();
  const offline = !useIsOnline() || (!!list.error && failureCode(list.error) === 'network');
  const readOnly = offline || list.isError;

  const join = useSchemaForm(joinRequestSchema, { code: '' }, async ({ code }) => {
    navigation.navigate('Venue', { id: (await calls.join(code)).id });
    join.form.reset();
  });

  const joinCard = <JoinCard {...join} disabled={readOnly} />;
  const header = (
    <View style={shared.stack}>
      {readOnly && (
        <Notice
          title={t(offline ? 'home.offline' : 'errors.loadTitle')}
          text={offline ? t('home.offlineText') : failureText(list.error)}
        >
          <Button
            compact
            label={t('common.retry')}
            busy={list.isFetching}
            onPress={() => void list.refetch()}
          />
        </Notice>
      )}
      {!wide && joinCard}
      <View style={[shared.wrap, styles.listTitle]}>
        <Heading level={2} variant="heading">
          {t('home.myEvents')}
        </Heading>
        <Button
          compact
          icon="plus"
          label={t('eventForm.create')}
          disabled={readOnly}
          onPress={() => navigation.navigate('CreateEvent')}
        />
      </View>
    </View>
  );
  const empty = <EmptyState title={t('home.empty')} text={t('home.emptyText')} />;

  return (
    <HomeLayout avatar={avatar} onProfile={() => navigation.navigate('Profile')} aside={joinCard}>
      <EventList
        events={events}
        now={now}
        header={header}
        empty={list.data ? empty : undefined}
        footer={list.isLoading || list.isFetchingNextPage ? <Loading /> : undefined}
        onOpen={({ id }) => navigation.navigate('Event', { id })}
        onEndReached={() => loadMore(list)}
      />
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  listTitle: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.sm,
    paddingStart: space.xs,
  },
});
