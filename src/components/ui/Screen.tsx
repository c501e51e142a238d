import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeEdges } from '~/src/hooks/device/useSafeEdges';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { colors, sizes, space } from '~/src/styles/theme';
import { IconButton } from './Button';
import { Heading } from './Text';

/** The ground of a screen: clear of the system's bars and of the keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const { top, end, bottom, start } = useSafeEdges();
  const safe = { paddingTop: top, paddingEnd: end, paddingBottom: bottom, paddingStart: start };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View role="main" style={[shared.fill, safe]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface TopBarProps {
  title?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function TopBar({ title, onBack, action }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, !onBack && styles.barWithoutBack]}>
      {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      <View style={shared.grow}>{title && <Heading variant="heading">{title}</Heading>}</View>
      {action}
    </View>
  );
}

interface ScreenProps extends TopBarProps {
  /** A poster or preview: beside the column on a tablet, above it on a phone. */
  aside?: ReactNode;
  /** The main action. On a phone it stays in view under the column. */
  footer?: ReactNode;
  /** The way out, such as Delete: last in the column. */
  exit?: ReactNode;
  children: ReactNode;
}

export function Screen({ aside, footer, exit, children, ...bar }: ScreenProps): ReactNode {
  const wide = useIsWide();
  return (
    <Frame>
      <TopBar {...bar} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
        <View style={wide ? styles.columns : styles.single}>
          {aside && <View style={wide && styles.column}>{aside}</View>}
          <View style={[shared.stack, wide && styles.column]}>
            {children}
            {wide && footer}
            {exit}
          </View>
        </View>
      </ScrollView>
      {!wide && footer && <Footer>{footer}</Footer>}
    </Frame>
  );
}

export const Footer = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={styles.footer}>
    <View style={[styles.single, shared.tightStack]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.house },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    width: '100%',
    maxWidth: 1060,
    alignSelf: 'center',
    minHeight: 64,
    paddingHorizontal: space.sm,
  },
  barWithoutBack: { paddingStart: space.edge },
  scroll: { paddingHorizontal: space.edge, paddingTop: space.xs, paddingBottom: space.xl },
  single: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', gap: space.lg },
  columns: { flexDirection: 'row', justifyContent: 'center', gap: 48, paddingTop: space.xl },
  column: { flex: 1, maxWidth: 480 },
  footer: {
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
});
