import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Destination, Headcount, Place } from '~/protocol/socket';
import type { Venue } from '~/protocol/venue/types';
import { Icon } from '~/src/components/ui/Icon';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, space } from '~/src/styles/theme';
import type { Action } from '~/src/types/forms';
import { FloorPlan } from './FloorPlan';
import { StageButton } from './StageButton';

interface Props {
  venue: Venue;
  place: Place | undefined;
  headcount: Headcount;
  goTo: Action<Destination>;
  mayPresent: boolean;
}

export function ZoneMap({ venue, place, headcount, goTo, mayPresent }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={[shared.panelBody, shared.tightStack]}>
      <ErrorNotice text={goTo.error} />
      {venue.zones.map((zone) => {
        const here = zone.id === place?.zoneId;
        return (
          <Tappable
            key={zone.id}
            role="button"
            disabled={here}
            onPress={() => goTo.busy || goTo.run({ zoneId: zone.id })}
            style={({ pressed }) => [styles.zone, here && styles.here, pressed && shared.pressed]}
          >
            <FloorPlan zone={zone} you={here ? place.spot : undefined} />
            <View style={shared.grow}>
              <Text variant="heading">{t(zone.name)}</Text>
              <Text variant="caption" tone="quiet">
                {t('map.people', { count: headcount.zones[zone.id] ?? 0 })}
              </Text>
              {here && (
                <Text variant="label" tone="spotlight">
                  {t('map.here')}
                </Text>
              )}
            </View>
            {!here && <Icon name="forward" tone="quiet" size={20} />}
          </Tappable>
        );
      })}
      {mayPresent && <StageButton goTo={goTo} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  zone: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.seat,
    backgroundColor: colors.seat,
  },
  here: { borderColor: colors.line },
});
