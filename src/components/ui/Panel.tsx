import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeEdges } from '~/src/hooks/device/useSafeEdges';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';
import { IconButton } from './Button';
import { TopBar } from './Screen';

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

/** A sheet from the bottom on a phone, a column on the right on a tablet. */
export function Panel(props: Props): ReactNode {
  const { title, onClose, onBack, tall, action, notice, children } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const wide = useIsWide();
  const { top, end, bottom } = useSafeEdges();
  const shape = wide
    ? [styles.column, { marginEnd: end + space.md, marginBottom: bottom + space.md }]
    : [
        styles.sheet,
        tall && { height: Math.max(SHORTEST_LIST, height * 0.8) },
        { paddingBottom: bottom },
      ];
  const buttons = (
    <>
      {action}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={shared.fill}>
        <View style={[styles.area, { paddingTop: top + space.md }]}>
          {/* It takes the first focus, or a stray Space would press the first button in it. */}
          <View tabIndex={0} style={[styles.panel, shape]}>
            <TopBar title={title} onBack={onBack} action={buttons} />
            <View style={styles.notice}>{notice}</View>
            {children}
          </View>
          {/* For pointers only: keyboards and screen readers have Close. */}
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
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
  notice: { paddingHorizontal: space.edge, paddingBottom: space.sm, gap: space.sm },
});
