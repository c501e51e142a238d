import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormText } from '~/src/components/forms/FormText';
import { Button } from '~/src/components/ui/Button';
import { Logo } from '~/src/components/ui/Logo';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Spotlight } from '~/src/components/ui/Spotlight';
import { Heading, Text } from '~/src/components/ui/Text';
import type { SchemaForm } from '~/src/hooks/forms/useSchemaForm';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { colors, space } from '~/src/styles/theme';

interface Props extends SchemaForm<{ code: string }, { code: string }> {
  disabled: boolean;
}

export function JoinCard({ form, submit, busy, error, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const join = t('home.join');
  return (
    <View style={[shared.card, styles.card, wide && styles.tall]}>
      <Spotlight />
      <View style={styles.words}>
        {wide && <Logo size={88} />}
        <Heading level={2} variant={wide ? 'display' : 'title'} center>
          {t('home.joinTitle')}
        </Heading>
        <Text tone="quiet" center>
          {t('home.joinText')}
        </Text>
      </View>
      <FormText
        control={form.control}
        name="code"
        label={t('home.joinField')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        style={styles.code}
        beside={
          <Button kind="main" label={join} busy={busy} disabled={disabled} onPress={submit} />
        }
      />
      <ErrorNotice text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingTop: space.xxl },
  tall: { flex: 1, justifyContent: 'center', padding: space.xxl, gap: space.xl },
  words: { alignItems: 'center', gap: space.sm },
  code: { backgroundColor: colors.house, color: colors.brass, fontWeight: '700', letterSpacing: 3 },
});
