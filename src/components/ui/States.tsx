import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '~/src/styles/theme';
import { Logo } from './Logo';
import { Frame } from './Screen';
import { Spotlight } from './Spotlight';
import { Heading, Text } from './Text';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.quiet} />
    </View>
  );
}

export const LoadingScreen = (): ReactNode => (
  <Frame>
    <Loading />
  </Frame>
);

interface Props {
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** A whole screen that says one thing. */
export function MessageScreen({ title, text, children }: Props): ReactNode {
  return (
    <Frame>
      <ScrollView contentContainerStyle={styles.screen} keyboardShouldPersistTaps="handled">
        <View style={styles.beam}>
          <Spotlight />
        </View>
        <View style={styles.column}>
          <View style={styles.words}>
            <Logo size={64} />
            <Heading center>{title}</Heading>
            <Text tone="quiet" center>
              {text}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </Frame>
  );
}

/** In place of a list that has nothing to show. */
export function EmptyState({ title, text, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Heading level={2} variant="heading" center>
        {title}
      </Heading>
      <Text tone="quiet" center>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  screen: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.edge },
  beam: { position: 'absolute', top: 0, height: '72%', width: '100%', maxWidth: 760 },
  column: { width: '100%', maxWidth: 400, gap: space.md },
  words: { alignItems: 'center', gap: space.md, marginBottom: space.lg },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
});
