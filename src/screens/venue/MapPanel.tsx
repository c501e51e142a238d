import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { can } from '~/protocol/permissions';
import { venueById } from '~/protocol/venue/catalog';
import { Panel } from '~/src/components/ui/Panel';
import { ZoneMap } from '~/src/components/venue/ZoneMap';
import { useGoTo } from '~/src/hooks/venue/useGoTo';
import type { HudRow, RowPanelProps } from '~/src/types/hud';

export const mapRow: HudRow = {
  place: 'dock',
  useControl({ open }) {
    const { t } = useTranslation();
    return { icon: 'map', caption: t('map.title'), onPress: open };
  },
  Panel: MapPanel,
};

function MapPanel({ event, visit, frame }: RowPanelProps): ReactNode {
  const { t } = useTranslation();
  const { headcount, standing } = useStore(visit.state);
  const goTo = useGoTo(visit, frame.onClose);
  return (
    <Panel {...frame} title={t('map.title')}>
      <ZoneMap
        venue={venueById(event.scenarioId)}
        place={visit.live.place}
        headcount={headcount}
        goTo={goTo}
        mayPresent={can(standing, 'stage.present')}
      />
    </Panel>
  );
}
