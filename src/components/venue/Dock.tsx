import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shared } from '~/src/styles/shared';
import { colors, radius, space } from '~/src/styles/theme';
import type { Control } from '~/src/types/hud';
import { ControlButton } from './ControlButton';

const PADDING = space.xs;
/** A control's circle, with room for its caption and a gap to the next. */
const NARROWEST_BUTTON = 54;
const WIDEST_BUTTON = 78;

export interface DockItem {
  key: number;
  control: Control;
  /** It stays in the dock, however narrow that is. */
  pinned: boolean;
}

/** Which items a dock of this width shows, and which go to the overflow menu: the last ones. */
export function fitDock(
  items: readonly DockItem[],
  width: number,
): Record<'shown' | 'hidden', DockItem[]> {
  const places = Math.floor((width - 2 * PADDING) / NARROWEST_BUTTON);
  const movable = items.filter(({ pinned }) => !pinned);
  // The menu's own button takes a place too.
  const tooMany = items.length > places ? items.length - places + 1 : 0;
  const hidden = movable.slice(Math.max(0, movable.length - tooMany));
  return { shown: items.filter((item) => !hidden.includes(item)), hidden };
}

interface Props {
  shown: readonly DockItem[];
  hidden: readonly DockItem[];
  /** Behind a panel it is unseen, but stays mounted so that the focus can come back to it. */
  unseen: boolean;
  onMore: () => void;
}

export function Dock({ shown, hidden, unseen, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const withNews = hidden.map(({ control }) => control).filter(({ count }) => count);
  const news = withNews.map(({ label, caption }) => label ?? caption).join('; ');
  const more: Control = {
    icon: 'more',
    caption: t('venue.more'),
    label: news ? t('venue.moreWithNews', { news }) : undefined,
    count: withNews.reduce((sum, { count = 0 }) => sum + count, 0),
    onPress: onMore,
  };
  const maxWidth = (shown.length + Math.sign(hidden.length)) * WIDEST_BUTTON + 2 * PADDING;
  return (
    <View style={[styles.dock, { maxWidth }, unseen && shared.unseen]}>
      {shown.map(({ key, control }) => (
        <ControlButton key={key} shape="dock" control={control} />
      ))}
      {hidden.length > 0 && <ControlButton shape="dock" control={more} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: PADDING,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: radius.sheet,
    backgroundColor: colors.veil,
  },
});
