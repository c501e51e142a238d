import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Avatar, DEFAULT_AVATAR, HAIR_COLORS, SKIN_TONES } from '~/protocol/avatar';
import { colors } from '~/src/styles/theme';

const CAP = 'M14.5 21a9.5 10.5 0 0 1 19 0q-2-5-4.5-5.5H19Q16.5 16 14.5 21z';
const FRINGE = 'M14.3 22a9.7 11.5 0 0 1 19.4 0Q31 19 28.5 15 22 19.5 14.3 22z';

/** What is drawn behind the head and what in front of it, in a 48-point square. */
const HAIR: Record<Avatar['hair'], { back?: string; front?: string }> = {
  short: { front: CAP },
  side_part: { front: FRINGE },
  curly: {
    back: 'M14 25a5 5 0 0 1-1-9 5.5 5.5 0 0 1 6-6 6.5 6.5 0 0 1 10 0 5.5 5.5 0 0 1 6 6 5 5 0 0 1-1 9z',
    front: CAP,
  },
  bob: { back: 'M12.5 31V21a11.5 11.5 0 0 1 23 0v10z', front: FRINGE },
  long: { back: 'M12 40l1-19a11 11.5 0 0 1 22 0l1 19z', front: FRINGE },
  bun: { back: 'M19.5 8.5a4.5 4.5 0 1 1 9 0 4.5 4.5 0 1 1-9 0z', front: CAP },
  headscarf: {
    back: 'M12.5 21a11.5 12 0 0 1 23 0q0 10-3.5 16l-8 4-8-4q-3.5-6-3.5-16z',
    front: CAP,
  },
  bald: {},
};

const COLLARS: Record<Avatar['outfit'], string> = {
  suit: 'M19 34h10l-5 13z',
  blazer: 'M19 34h10l-1.5 14h-7z',
  shirt: 'M19 33l5 3 5-3 1.5 5-6.5-1-6.5 1z',
  sweater: 'M18 34h12a6 5 0 0 1-12 0z',
  dress: 'M17 34.5h14a7 6 0 0 1-14 0z',
};

const EYES = 'M20.5 23h.01M27.5 23h.01';

const SHOULDERS: Record<Avatar['body'], number> = { slim: 14, regular: 16, broad: 18.5 };

/** An avatar's head and shoulders, flat, for lists and for devices with no 3D view. */
export function Portrait({ avatar, size }: { avatar: Avatar | null; size: number }): ReactNode {
  const { body, skinTone, hair, hairColor, outfit, colors: cloth } = avatar ?? DEFAULT_AVATAR;
  const { back, front } = HAIR[hair];
  const scarf = hair === 'headscarf';
  const hairFill = scarf ? cloth.secondary : HAIR_COLORS[hairColor];
  const skin = SKIN_TONES[skinTone];
  const half = SHOULDERS[body];
  const round = { width: size, height: size, borderRadius: size / 2, overflow: 'hidden' } as const;
  return (
    <View aria-hidden style={[round, { backgroundColor: colors.quiet }]}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {back && !scarf && <Path d={back} fill={hairFill} />}
        <Path d={`M${24 - half} 48q0-14 ${half}-14t${half} 14z`} fill={cloth.primary} />
        <Path d={COLLARS[outfit]} fill={cloth.secondary} />
        <Path d="M21 29h6v5a3 2.5 0 0 1-6 0z" fill={skin} />
        {scarf && <Path d={back} fill={hairFill} />}
        <Path d="M15 21a9 9.5 0 0 1 18 0v1.5a9 9.5 0 0 1-18 0z" fill={skin} />
        {front && <Path d={front} fill={hairFill} />}
        <Path
          d={EYES}
          stroke={colors.text}
          strokeOpacity={0.45}
          strokeWidth={3.1}
          strokeLinecap="round"
        />
        <Path d={EYES} stroke={colors.house} strokeWidth={2.3} strokeLinecap="round" />
        <Path d="M21.5 27q2.5 2 5 0" fill="none" stroke={colors.house} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
