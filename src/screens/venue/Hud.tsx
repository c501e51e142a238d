import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { whereabouts } from '~/client/format/zone-name';
import type { Visit } from '~/client/visit';
import { BehindPanels } from '~/src/components/ui/PanelStage';
import { ControlButton } from '~/src/components/venue/ControlButton';
import { Dock, fitDock } from '~/src/components/venue/Dock';
import { HUD_MARGIN, HUD_TOP, HudLayout } from '~/src/components/venue/HudLayout';
import { MoreMenu } from '~/src/components/venue/MoreMenu';
import { VenueBar } from '~/src/components/venue/VenueBar';
import { useWorldInsets } from '~/src/hooks/bridge/useWorld';
import { useKeepAwake } from '~/src/hooks/device/useKeepAwake';
import { useIsWide } from '~/src/hooks/useIsWide';
import { type OpenPanel, useControls } from '~/src/hooks/venue/useControls';
import { useRefusal } from '~/src/hooks/venue/useRefusal';
import type { HudRow, VenueParts } from '~/src/types/hud';
import { UrgentNotices, WorldNotices } from './HudNotices';

interface Props extends VenueParts {
  table: readonly HudRow[];
  visit: Visit;
}

/** Lays the table's rows out over the venue, and shows one panel at a time. It knows no feature. */
export function Hud({ table, ...parts }: Props): ReactNode {
  const { event, world, visit, onLeave } = parts;
  const state = useStore(visit.state);
  const refusal = useRefusal(visit.live);
  const [wanted, show] = useState<OpenPanel | 'more' | null>(null);
  const close = useCallback(() => show(null), []);
  const rows = useControls(table, parts, show);
  const [dockHeight, setDockHeight] = useState(0);
  const safe = useSafeAreaInsets();
  const wide = useIsWide();

  const { shown, hidden } = fitDock(
    rows
      .filter(({ row }) => row.place !== 'bar')
      .map(({ key, row, control }) => ({ key, control, pinned: row.place === 'pinned' })),
    useWindowDimensions().width - safe.left - safe.right - 2 * HUD_MARGIN,
  );
  const panel = wanted === 'more' ? null : wanted;
  const opened = rows.find(({ row }) => row === panel?.row);
  const RowPanel = opened?.row.Panel;
  const inMenu = wanted === 'more' && hidden.length > 0;
  const walking = !RowPanel && !inMenu;
  // A panel that has lost its permission, or a menu its buttons, must not come back with them.
  if (wanted && walking) close();

  useKeepAwake();
  // On a tablet the dock leaves the joystick's corner free.
  useWorldInsets(world, {
    ...safe,
    top: safe.top + HUD_TOP,
    bottom: wide ? safe.bottom : dockHeight,
  });
  useEffect(() => world.set({ type: 'controls', data: walking }), [world, walking]);

  const circles = (place: HudRow['place']): ReactNode[] =>
    rows
      .filter(({ row }) => row.place === place)
      .map(({ key, control }) => <ControlButton key={key} shape="circle" control={control} />);
  const urgent = { event, visit, refusal };
  const frame = {
    onClose: close,
    action: circles('pinned'),
    notice: <UrgentNotices {...urgent} />,
  };

  return (
    <>
      <BehindPanels>
        <HudLayout
          bar={
            <VenueBar title={event.title} whereabouts={whereabouts(event, state)} onLeave={onLeave}>
              {circles('bar')}
            </VenueBar>
          }
          dock={
            <Dock shown={shown} hidden={hidden} unseen={!walking} onMore={() => show('more')} />
          }
          onDockHeight={setDockHeight}
        >
          {walking && <UrgentNotices floating {...urgent} />}
          {rows.map(({ key, row, props }) => row.Notices && <row.Notices key={key} {...props} />)}
          <WorldNotices visit={visit} />
        </HudLayout>
      </BehindPanels>
      {RowPanel && <RowPanel {...opened.props} subject={panel?.subject} frame={frame} />}
      {inMenu && <MoreMenu items={hidden} frame={frame} />}
    </>
  );
}
