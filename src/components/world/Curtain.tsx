import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Spotlight } from '~/src/components/ui/Spotlight';
import { shared } from '~/src/styles/shared';
import { colors } from '~/src/styles/theme';

/** Covers the 3D page while it has nothing to show. */
export function Curtain({ loading }: { loading: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.curtain, shared.untouchable]}>
      <Spotlight />
      {loading && (
        <ActivityIndicator
          aria-label={t('venue.loadingView')}
          color={colors.quiet}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  curtain: { backgroundColor: colors.seat, alignItems: 'center' },
  // High enough to stay clear of the lobby's sheet.
  spinner: { top: '22%' },
});
