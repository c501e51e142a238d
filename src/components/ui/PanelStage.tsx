import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, type HostInstance, StyleSheet, View } from 'react-native';
import { shared } from '~/src/styles/shared';

/** A screen reader cannot go to a view before the system has laid it out. */
const READER_DELAY_MS = 150;

type ViewRef = RefObject<HostInstance | null>;

interface Stage {
  covered: boolean;
  setCovered: (covered: boolean) => void;
  /** Names the button that gets a screen reader's focus back, if its press opens a panel. */
  noteOpener: (button: ViewRef) => void;
}

const StageContext = createContext<Stage | null>(null);

/** Returns the way to call it off. */
export function moveReaderTo(view: ViewRef): () => void {
  const timer = setTimeout(() => {
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, READER_DELAY_MS);
  return () => clearTimeout(timer);
}

/** Around a screen with panels. On a phone it does for screen readers what a Modal would. */
export function PanelStage({ children }: { children: ReactNode }): ReactNode {
  const [covered, setCovered] = useState(false);
  const pressed = useRef<ViewRef>(null);
  const opener = useRef<ViewRef>(null);

  useEffect(() => {
    if (covered) opener.current = pressed.current;
    else if (opener.current) return moveReaderTo(opener.current);
  }, [covered]);

  const stage = useMemo(
    () => ({
      covered,
      setCovered,
      noteOpener: (button: ViewRef) => void (pressed.current = button),
    }),
    [covered],
  );
  return <StageContext value={stage}>{children}</StageContext>;
}

export function usePanelStage(): Stage {
  const stage = useContext(StageContext);
  if (!stage) throw new Error('A panel needs a PanelStage around its screen');
  return stage;
}

/** A layer of the screen that screen readers skip while a panel is open. Panels go beside it. */
export function BehindPanels({ children }: { children: ReactNode }): ReactNode {
  const { covered } = usePanelStage();
  return (
    // If it could be flattened, its native view would come and go, and move the 3D page each time.
    <View
      collapsable={false}
      aria-hidden={covered}
      style={[StyleSheet.absoluteFill, shared.passThrough]}
    >
      {children}
    </View>
  );
}
