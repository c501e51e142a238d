import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '~/src/components/ui/Button';
import { Spotlight } from '~/src/components/ui/Spotlight';
import { useSafeEdges } from '~/src/hooks/device/useSafeEdges';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';

export const LOBBY_COLUMN = 440;

interface Props {
  onBack: () => void;
  /** How much of the backdrop the sheet hides from below. */
  onCover: (points: number) => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The lobby's sheet, with the venue in sight above or beside it. */
export function LobbySheet({ onBack, onCover, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { top, bottom, start } = useSafeEdges();
  return (
    <View style={[StyleSheet.absoluteFill, styles.area, shared.passThrough]}>
      <View style={[styles.back, { top: top + space.md, start: start + space.md }]}>
        <IconButton icon="back" ground="veil" label={t('common.back')} onPress={onBack} />
      </View>
      <View
        onLayout={({ nativeEvent }) => onCover(wide ? 0 : nativeEvent.layout.height)}
        style={[
          styles.sheet,
          wide ? [styles.column, { paddingTop: top }] : styles.bottom,
          { paddingBottom: bottom },
        ]}
      >
        <View style={styles.beam}>
          <Spotlight />
        </View>
        <ScrollView contentContainerStyle={[styles.content, wide && styles.wideContent]}>
          {children}
        </ScrollView>
        <View style={[styles.footer, wide && styles.wideFooter]}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'flex-end' },
  back: { position: 'absolute' },
  sheet: { backgroundColor: colors.house, overflow: 'hidden' },
  bottom: {
    maxHeight: '80%',
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  column: { flex: 1, width: LOBBY_COLUMN, alignSelf: 'flex-end' },
  beam: { position: 'absolute', top: 0, start: 0, end: 0, height: '48%' },
  content: { paddingHorizontal: space.edge, paddingTop: space.xl, gap: space.lg },
  wideContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    gap: space.xxl,
  },
  footer: { paddingHorizontal: space.edge, paddingVertical: space.md, gap: space.sm },
  wideFooter: { paddingHorizontal: space.xxl, paddingBottom: space.xxl },
});
