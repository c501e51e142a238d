import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeEdges } from '~/src/hooks/device/useSafeEdges';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Tappable } from './Tappable';
import { Heading } from './Text';

/** With the keyboard open there is less room than this, and the sheet then takes all of it. */
const SHORTEST_LIST = 480;

interface Props {
  title: string;
  onClose: () => void;
  onBack?: () => void;
  /** Takes a fixed height, for a list. Otherwise the sheet is as high as its content. */
  tall?: boolean;
  /** Beside the close button. */
  action?: ReactNode;
  /** Under the title. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A sheet from the bottom on a phone, a column at the side on a tablet. It needs a PanelStage. */
export function Panel(props: Props): ReactNode {
  const { title, onClose, onBack, tall, action, notice, children } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const heading = useRef<HostInstance>(null);
  const wide = useIsWide();
  const { top, end, bottom } = useSafeEdges();
  const shape = wide
    ? [styles.column, { marginEnd: end + space.md, marginBottom: bottom + space.md }]
    : [
        styles.sheet,
        tall && { height: Math.max(SHORTEST_LIST, height * 0.8) },
        { paddingBottom: bottom },
      ];
  return (
    <Overlay label={title} start={heading} onClose={onClose}>
      <View style={[styles.area, { paddingTop: top + space.md }]}>
        {/* It takes a browser's first focus, or a stray Space would press the first button in it. */}
        <View tabIndex={Platform.OS === 'web' ? 0 : undefined} style={[styles.panel, shape]}>
          <View style={styles.bar}>
            {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
            <View ref={heading} accessible style={[shared.grow, !onBack && styles.firstInBar]}>
              <Heading variant="heading">{title}</Heading>
            </View>
            {action}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <View style={[styles.notice, tall && styles.yielding]}>{notice}</View>
          {children}
        </View>
        {/* For pointers only: keyboards and screen readers have Close. */}
        <Tappable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end' },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
  panel: { zIndex: 1, backgroundColor: colors.house, overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingTop: space.xs,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  column: { flex: 1, width: sizes.sidePanel, alignSelf: 'flex-end', borderRadius: radius.sheet },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.sm,
  },
  firstInBar: { marginStart: space.md },
  // With the keyboard open, a list's field matters more than the notices above it.
  yielding: { flexShrink: 1, overflow: 'hidden' },
  notice: { paddingHorizontal: space.edge, paddingBottom: space.sm, gap: space.sm },
});
