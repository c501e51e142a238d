import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SECOND } from '~/protocol/limits';
import { CodeForm, EmailForm } from '~/src/components/forms/SignInForms';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { MessageScreen } from '~/src/components/ui/States';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { fixedServer } from '~/src/hooks/account/fixedServer';
import { useSignIn } from '~/src/hooks/account/useSignIn';
import { useAction } from '~/src/hooks/useAction';
import { useFlash } from '~/src/hooks/useFlash';
import { shared } from '~/src/styles/shared';
import type { Routes } from '~/src/types/navigation';

export function SignInScreen({ invitation }: { invitation?: Routes['Join'] }): ReactNode {
  const { t } = useTranslation();
  const { baseUrl } = useApi();
  const { sent, requestCode, verify, startOver } = useSignIn();
  const [resent, flashResent] = useFlash(6 * SECOND);
  const resend = useAction(requestCode, flashResent);

  if (!sent) {
    const server = fixedServer ?? invitation?.server ?? baseUrl;
    return (
      <MessageScreen
        title={t(invitation ? 'signIn.invitedTitle' : 'signIn.title')}
        text={t(invitation ? 'signIn.invitedText' : 'signIn.text')}
      >
        <EmailForm
          key={invitation?.server}
          server={server}
          askForServer={fixedServer === null}
          onSubmit={requestCode}
        />
      </MessageScreen>
    );
  }

  const { email, delivery } = sent;
  return (
    <MessageScreen title={t('signIn.codeTitle')} text={t(`signIn.sent.${delivery}`, { email })}>
      <CodeForm email={email} onSubmit={verify} />
      <ErrorNotice text={resend.error} />
      {resent && <Notice tone="mint" icon="check" text={t('signIn.resent')} />}
      <View style={[shared.wrap, shared.centered]}>
        <Button
          compact
          kind="plain"
          label={t('signIn.resend')}
          busy={resend.busy}
          onPress={() => resend.run({ email, server: baseUrl })}
        />
        <Button compact kind="plain" label={t('signIn.otherEmail')} onPress={startOver} />
      </View>
    </MessageScreen>
  );
}
