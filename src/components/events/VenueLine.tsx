import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findVenue } from '~/protocol/venue/catalog';
import { IconLine } from '~/src/components/ui/IconLine';

export function VenueLine({ scenarioId }: { scenarioId: string }): ReactNode {
  const { t } = useTranslation();
  const venue = findVenue(scenarioId);
  if (!venue) return <IconLine icon="alert" text={t('venues.unknown')} />;
  const zones = venue.zones.map((zone) => t(zone.name)).join(', ');
  return <IconLine icon="pin" text={t('event.venue', { name: t(venue.name), zones })} />;
}
