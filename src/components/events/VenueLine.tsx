import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Venue } from '~/protocol/venue/types';
import { IconLine } from '~/src/components/ui/IconLine';

export function VenueLine({ venue: { name, zones } }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const text = t('event.venue', {
    name: t(name),
    zones: zones.map((zone) => t(zone.name)).join(', '),
  });
  return <IconLine icon="pin" text={text} />;
}
