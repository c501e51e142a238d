import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { serverAddressSchema } from '~/client/account/server-address';
import { codeRequestSchema, verifyRequestSchema } from '~/protocol/auth';
import { issue } from '~/protocol/issue';
import { readSignInLink, type SignInLink } from '~/protocol/sign-in-link';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { useSchemaForm } from '~/src/hooks/forms/useSchemaForm';
import { shared } from '~/src/styles/shared';
import { FormText } from './FormText';

const emailFormSchema = z.object({
  email: codeRequestSchema.shape.email,
  server: serverAddressSchema,
});
const codeFormSchema = verifyRequestSchema.pick({ code: true });
const linkFormSchema = z.object({
  link: z
    .string()
    .transform(readSignInLink)
    .pipe(z.custom<SignInLink>(Boolean, issue('signIn.fields.badLink'))),
});

interface EmailFormProps {
  server: string;
  askForServer: boolean;
  onSubmit: (values: { email: string; server: string }) => Promise<void>;
}

export function EmailForm({ server, askForServer, onSubmit }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const schema = askForServer ? emailFormSchema : emailFormSchema.extend({ server: z.string() });
  const { form, submit, busy, error } = useSchemaForm(schema, { email: '', server }, onSubmit);
  const address = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: submit } as const;
  return (
    <View style={shared.stack}>
      {askForServer && (
        <FormText
          {...address}
          control={form.control}
          name="server"
          label={t('signIn.server')}
          hint={t('signIn.serverHint')}
          inputMode="url"
        />
      )}
      <FormText
        {...address}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
      />
      <ErrorNotice text={error} />
      <Button kind="main" label={t('signIn.sendCode')} busy={busy} onPress={submit} />
    </View>
  );
}

export function CodeForm({ onSubmit }: { onSubmit: (code: string) => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { form, submit, busy, error } = useSchemaForm(codeFormSchema, { code: '' }, ({ code }) =>
    onSubmit(code),
  );
  return (
    <View style={shared.stack}>
      <FormText
        control={form.control}
        name="code"
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <ErrorNotice text={error} />
      <Button kind="main" label={t('signIn.signIn')} busy={busy} onPress={submit} />
    </View>
  );
}

export function LinkForm({ onSubmit }: { onSubmit: (link: SignInLink) => void }): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useSchemaForm(linkFormSchema, { link: '' }, async ({ link }) =>
    onSubmit(link),
  );
  return (
    <View style={shared.stack}>
      <FormText
        control={form.control}
        name="link"
        label={t('signIn.link.label')}
        hint={t('signIn.link.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button kind="main" label={t('signIn.link.open')} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
});
