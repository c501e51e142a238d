import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Footer } from '~/src/components/ui/Screen';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';

interface Props {
  preview: ReactNode;
  /** On the preview's lower right corner. */
  previewAction: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps the preview in sight while the options scroll. */
export function BuilderLayout({ preview, previewAction, footer, children }: Props): ReactNode {
  const wide = useIsWide();
  return (
    <View style={[styles.layout, wide && styles.wideLayout]}>
      <View style={[styles.preview, wide ? styles.widePreview : styles.narrowPreview]}>
        {preview}
        <View style={styles.action}>{previewAction}</View>
      </View>
      <View style={shared.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.options}>
          {children}
        </ScrollView>
        <Footer>{footer}</Footer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wideLayout: { flexDirection: 'row', maxWidth: 1060, gap: space.xl, padding: space.edge },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.seat,
  },
  narrowPreview: { height: '36%', marginHorizontal: space.edge, marginBottom: space.xs },
  widePreview: { flex: 1 },
  action: { position: 'absolute', end: space.md, bottom: space.md },
  options: { paddingHorizontal: space.edge, paddingVertical: space.md, gap: space.lg },
});
