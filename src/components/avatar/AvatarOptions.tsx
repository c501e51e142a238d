import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type Avatar,
  BODIES,
  HAIR_COLORS,
  HAIR_STYLES,
  OUTFITS,
  PRIMARY_COLORS,
  SECONDARY_COLORS,
  SKIN_TONES,
} from '~/protocol/avatar';
import { Choices } from '~/src/components/forms/Choices';
import { Tabs } from '~/src/components/ui/Tabs';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';

const PARTS = ['body', 'hair', 'outfit'] as const;
type Part = (typeof PARTS)[number];

interface Props {
  avatar: Avatar;
  onChange: (avatar: Avatar) => void;
}

export function AvatarOptions({ avatar, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [part, setPart] = useState<Part>('body');
  const wide = useIsWide();
  const shows = (name: Part): boolean => wide || name === part;
  const change = (patch: Partial<Avatar>): void => onChange({ ...avatar, ...patch });
  const hairColorNames = t('avatar.hairColors', { returnObjects: true });

  const clothColors = (which: keyof Avatar['colors'], palette: readonly string[]): ReactNode => {
    const names = t(`avatar.${which}Colors`, { returnObjects: true });
    return (
      <Choices
        label={t(`avatar.${which}`)}
        options={palette.map((color, at) => ({ value: color, color, label: names[at] ?? color }))}
        value={avatar.colors[which]}
        onChange={(color) => change({ colors: { ...avatar.colors, [which]: color } })}
      />
    );
  };

  return (
    <View style={shared.stack}>
      {!wide && (
        <Tabs
          tabs={PARTS.map((value) => ({ value, label: t(`avatar.parts.${value}`) }))}
          value={part}
          onChange={setPart}
        />
      )}
      {shows('body') && (
        <>
          <Choices
            label={t('avatar.body')}
            options={BODIES.map((value) => ({ value, label: t(`avatar.bodies.${value}`) }))}
            value={avatar.body}
            onChange={(body) => change({ body })}
          />
          <Choices
            label={t('avatar.skinTone')}
            options={SKIN_TONES.map((color, value) => ({
              value,
              color,
              label: t('avatar.skinToneNumber', { number: value + 1 }),
            }))}
            value={avatar.skinTone}
            onChange={(skinTone) => change({ skinTone })}
          />
        </>
      )}
      {shows('hair') && (
        <>
          <Choices
            label={t('avatar.hair')}
            options={HAIR_STYLES.map((value) => ({ value, label: t(`avatar.hairs.${value}`) }))}
            value={avatar.hair}
            onChange={(hair) => change({ hair })}
          />
          <Choices
            label={t('avatar.hairColor')}
            options={HAIR_COLORS.map((color, value) => ({
              value,
              color,
              label: hairColorNames[value] ?? color,
            }))}
            value={avatar.hairColor}
            onChange={(hairColor) => change({ hairColor })}
          />
        </>
      )}
      {shows('outfit') && (
        <>
          <Choices
            label={t('avatar.outfit')}
            options={OUTFITS.map((value) => ({ value, label: t(`avatar.outfits.${value}`) }))}
            value={avatar.outfit}
            onChange={(outfit) => change({ outfit })}
          />
          {clothColors('primary', PRIMARY_COLORS)}
          {clothColors('secondary', SECONDARY_COLORS)}
        </>
      )}
    </View>
  );
}
