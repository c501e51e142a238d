import type { ComponentType, ReactNode, RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { Visit, VisitPart } from '~/client/visit';
import type { WorldLink } from '~/client/world-link';
import type { EventView } from '~/protocol/event';
import type { Permission } from '~/protocol/permissions';
import type { IconName } from '~/src/components/ui/Icon';
import type { Tone } from '~/src/styles/theme';
import type { Microphone } from './world';

/** What the lobby hands on to the venue's controls. */
export interface VenueParts {
  event: EventView;
  world: WorldLink;
  microphone: Microphone;
  onLeave: () => void;
}

/** A button over the venue. */
export interface Control {
  icon: IconName;
  caption: string;
  /** What a screen reader says, when that is more than the caption. */
  label?: string;
  ground?: Tone;
  tone?: Tone;
  /** Its badge. */
  count?: number;
  disabled?: boolean;
  /** Each tap of a double tap counts. */
  repeatable?: boolean;
  onPress: () => void;
}

export interface RowProps extends VenueParts {
  visit: Visit;
  /** Opens the row's own panel, on one thing in it if that is named. It never changes. */
  open: (subject?: string) => void;
}

export interface RowPanelProps extends RowProps {
  subject: string | undefined;
  /** To be spread on the Panel. It covers the dock, so it gets the pinned buttons and urgent notices. */
  frame: { onClose: () => void; action: ReactNode; notice: ReactNode };
}

/** All that one feature brings to the venue's screen. */
export interface HudRow {
  /** `pinned` is in the dock and on every panel. `dock` moves to the overflow menu when it has to. */
  place: 'pinned' | 'dock' | 'bar';
  /** Without it the user gets no button, panel or notices. */
  permission?: Permission;
  /** Reach what it made with `visit.get(part)`. */
  part?: VisitPart;
  /** A hook that runs for the whole visit, so it may also listen to the 3D page or the server. */
  useControl: (props: RowProps) => Control;
  Panel?: ComponentType<RowPanelProps>;
  /** Drawn over the venue. */
  Notices?: ComponentType<RowProps>;
}

export interface OverlayProps {
  label: string;
  /** Where a screen reader begins. */
  start: RefObject<HostInstance | null>;
  onClose: () => void;
  children: ReactNode;
}
