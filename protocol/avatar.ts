import * as z from 'zod';
import { issue } from './issue';

export const BODIES = ['slim', 'regular', 'broad'] as const;
export const HAIR_STYLES = [
  'short',
  'side_part',
  'curly',
  'bob',
  'long',
  'bun',
  'headscarf',
  'bald',
] as const;
export const OUTFITS = ['suit', 'blazer', 'shirt', 'sweater', 'dress'] as const;

export const SKIN_TONES = [
  '#FBE3D0',
  '#F5D0B0',
  '#EBBC94',
  '#DDA57A',
  '#C98E62',
  '#B27649',
  '#965E38',
  '#7A4A2B',
  '#5E3822',
  '#43281A',
] as const;
export const HAIR_COLORS = [
  '#1E1A1D',
  '#4A2E21',
  '#7B4B2A',
  '#B5562D',
  '#D9B36C',
  '#B9B6BC',
] as const;
/** What the builder offers. The API takes any hex colour. */
export const PRIMARY_COLORS = [
  '#24365E',
  '#33343D',
  '#6B2D5C',
  '#1F6F68',
  '#3F7CC4',
  '#B8433A',
  '#C98F3C',
  '#8D93A3',
] as const;
export const SECONDARY_COLORS = [
  '#F6F1E8',
  '#BFD9F2',
  '#FF7A66',
  '#F2C572',
  '#6FE0B8',
  '#F3B8CB',
  '#7A5CC9',
  '#22222A',
] as const;

const hexColor = z
  .string()
  .trim()
  .regex(/^#[0-9a-f]{6}$/i, issue('fields.badColor'));

export const avatarSchema = z.object({
  body: z.enum(BODIES),
  skinTone: z
    .int()
    .min(0)
    .max(SKIN_TONES.length - 1),
  hair: z.enum(HAIR_STYLES),
  hairColor: z
    .int()
    .min(0)
    .max(HAIR_COLORS.length - 1)
    .default(0),
  outfit: z.enum(OUTFITS),
  colors: z.object({ primary: hexColor, secondary: hexColor }),
});
export type Avatar = z.infer<typeof avatarSchema>;

/** How someone appears who entered through the API without building an avatar. */
export const DEFAULT_AVATAR: Avatar = {
  body: 'regular',
  skinTone: 4,
  hair: 'short',
  hairColor: 0,
  outfit: 'blazer',
  colors: { primary: PRIMARY_COLORS[0], secondary: SECONDARY_COLORS[0] },
};

export function randomAvatar(random: () => number = Math.random): Avatar {
  const index = (count: number): number => Math.floor(random() * count);
  const pick = <T>(options: readonly T[]): T => options[index(options.length)] as T;
  const skinTone = index(SKIN_TONES.length);
  return {
    body: pick(BODIES),
    skinTone,
    // A headscarf or a bald head says something about a person, so it is chosen, never dealt.
    hair: pick(HAIR_STYLES.filter((style) => style !== 'headscarf' && style !== 'bald')),
    hairColor: index(skinTone > 4 ? 2 : HAIR_COLORS.length),
    outfit: pick(OUTFITS),
    colors: { primary: pick(PRIMARY_COLORS), secondary: pick(SECONDARY_COLORS.slice(0, -1)) },
  };
}
