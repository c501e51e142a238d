import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { colors } from '~/src/styles/theme';

const BARS = 24;

export function LevelMeter({ level }: { level: StoreApi<number> }): ReactNode {
  const { t } = useTranslation();
  const lit = Math.round(Math.min(1, Math.max(0, useStore(level))) * BARS);
  return (
    <View
      accessible
      role="meter"
      aria-label={t('lobby.level')}
      aria-valuemin={0}
      aria-valuemax={BARS}
      aria-valuenow={lit}
      style={styles.meter}
    >
      {Array.from({ length: BARS }, (_, bar) => (
        <View key={bar} style={[styles.bar, bar < lit && styles.lit]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 4, height: 16 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.raised },
  lit: { backgroundColor: colors.mint },
});
