import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { colors, type Tone } from '~/src/styles/theme';

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const MICROPHONE = 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21';

const PATHS = {
  alert: `${ring(12, 12, 9)}M12 7.5v5.5M12 16.5v.01`,
  back: 'M14.5 5l-7 7 7 7',
  chat: 'M7 4.5h10a4 4 0 0 1 4 4V13a4 4 0 0 1-4 4h-5.5L7 20.5V17a4 4 0 0 1-4-4V8.5a4 4 0 0 1 4-4z',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  clap: 'M7.5 14.5l-1-4.2a1.5 1.5 0 0 0-2.9.6l.7 5A6 6 0 0 0 14.5 19.3l5-5a1.45 1.45 0 0 0-2.1-2.1l1.1-1.1a1.45 1.45 0 0 0-2.1-2.1l-.5.5a1.45 1.45 0 0 0-2.1-2.1zM15.9 9.5l-4 4M17.4 12.2l-3 3M9.5 5L9 3M14 4l.5-2M18 5.5L19.5 4',
  clock: `${ring(12, 12, 9)}M12 7.5V12l3 2`,
  close: 'M6 6l12 12M18 6L6 18',
  copy: 'M11 9h7a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM15 5.5A2 2 0 0 0 13 4H6a2 2 0 0 0-2 2v7a2 2 0 0 0 1.5 2',
  down: 'M6 9.5l6 6 6-6',
  earphones:
    'M4 15v-3a8 8 0 0 1 16 0v3M4 14.5h3.5V20H6a2 2 0 0 1-2-2zM20 14.5h-3.5V20H18a2 2 0 0 0 2-2z',
  edit: 'M4 20l1-4.5L16 4.5a2.5 2.5 0 0 1 3.5 3.5L8.5 19zM14 6.5l3.5 3.5',
  forward: 'M9.5 5l7 7-7 7',
  hide: 'M3 12s3.2-6 9-6 9 6 9 6-3.2 6-9 6-9-6-9-6zM4.5 4l15 16',
  host: `M4 7h8M18 7h2M4 17h2M12 17h8${ring(15, 7, 2.6)}${ring(9, 17, 2.6)}`,
  leave: 'M13 4h5a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2h-5M8 8l-4 4 4 4M4 12h10',
  map: 'M3 6.5L9 4l6 2.5L21 4v13.5L15 20l-6-2.5L3 20zM9 4v13.5M15 6.5V20',
  microphone: MICROPHONE,
  more: [5, 12, 19].map((x) => ring(x, 12, 1)).join(''),
  muted: `${MICROPHONE}M4 3.5l16 17`,
  people: `${ring(9, 8, 3.5)}M2.5 20a6.5 6 0 0 1 13 0M16 4.8a3.5 3.5 0 0 1 0 6.4M18.5 14.8a6.5 6 0 0 1 3 5.2`,
  pin: `M12 21s7-6 7-11a7 7 0 0 0-14 0c0 5 7 11 7 11z${ring(12, 10, 2.2)}`,
  plus: 'M12 5v14M5 12h14',
  send: 'M12 19V5M6 11l6-6 6 6',
  share: 'M12 15V3.5M8 7.5l4-4 4 4M5 12v6a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-6',
  shuffle: 'M3 7h2c6 0 6 10 12 10h4M3 17h2c6 0 6-10 12-10h4M18 4l3 3-3 3M18 14l3 3-3 3',
  sound: 'M4 9.5h3.5L12 5.5v13l-4.5-4H4zM15.5 9a4 4 0 0 1 0 6M18.2 6a8 8 0 0 1 0 12',
  star: 'M12 3.5l2.6 5.5 5.9.8-4.3 4.2 1.1 6-5.3-2.9L6.7 20l1.1-6-4.3-4.2L9.4 9z',
} as const;

export type IconName = keyof typeof PATHS;

/** These point along the line of text, and turn around with it. */
const DIRECTED: readonly IconName[] = ['back', 'forward', 'leave'];

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'text', size = 24 }: Props): ReactNode {
  const turned = useTranslation().i18n.dir() === 'rtl' && DIRECTED.includes(name);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        transform={turned ? 'matrix(-1 0 0 1 24 0)' : undefined}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
