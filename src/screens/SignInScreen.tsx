import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SECOND } from '../../protocol/limits';
import { CodeForm, EmailForm } from '../components/forms/SignInForms';
import { Button } from '../components/ui/Button';
import { ErrorNotice, Notice } from '../components/ui/Notice';
import { MessageScreen } from '../components/ui/States';
import { fixedServer } from '../hooks/session/fixedServer';
import { useApi } from '../hooks/session/SessionProvider';
import { useSignIn } from '../hooks/session/useSignIn';
import { useAction } from '../hooks/useAction';
import { useFlash } from '../hooks/useFlash';
import { shared } from '../styles/shared';
import type { Routes } from '../types/navigation';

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
