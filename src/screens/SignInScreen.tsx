import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AskedCode } from '~/client/account/sign-in-flow';
import { Failure } from '~/client/failure';
import { failureText } from '~/client/format/failure-text';
import { SECOND } from '~/protocol/limits';
import type { SignInLink } from '~/protocol/sign-in-link';
import { CodeForm, EmailForm, LinkForm } from '~/src/components/forms/SignInForms';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { MessageScreen } from '~/src/components/ui/States';
import { useAccount } from '~/src/hooks/account/AccountProvider';
import { fixedServer } from '~/src/hooks/account/fixedServer';
import { useAskedCode } from '~/src/hooks/account/useAskedCode';
import { useAction } from '~/src/hooks/useAction';
import { useFlash } from '~/src/hooks/useFlash';
import { shared } from '~/src/styles/shared';
import type { Routes } from '~/src/types/navigation';

interface Props {
  invitation?: Routes['Join'];
  onLink: (link: SignInLink) => void;
}

export function SignInScreen(props: Props): ReactNode {
  const asked = useAskedCode();
  return asked ? <CodeStep {...props} asked={asked} /> : <EmailStep {...props} />;
}

function EmailStep({ invitation }: Props): ReactNode {
  const { t } = useTranslation();
  const { account, api } = useAccount();
  return (
    <MessageScreen
      title={t(invitation ? 'signIn.invitedTitle' : 'signIn.title')}
      text={t(invitation ? 'signIn.invitedText' : 'signIn.text')}
    >
      <EmailForm
        key={invitation?.server}
        server={fixedServer ?? invitation?.server ?? api.baseUrl}
        askForServer={fixedServer === null}
        onSubmit={async ({ email, server }) => {
          await account.chooseServer(server);
          await account.signIn.requestCode(email, invitation?.code);
        }}
      />
    </MessageScreen>
  );
}

function CodeStep({ invitation, onLink, asked }: Props & { asked: AskedCode }): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAccount().account;
  const { email, stage, fault, refusal } = asked;
  const [pasting, setPasting] = useState(false);
  const [resent, flashResent] = useFlash(6 * SECOND);
  const resend = useAction(() => signIn.requestCode(email, invitation?.code), flashResent);
  const hasLeft = stage === 'email' || stage === 'console';
  const plain = { compact: true, kind: 'plain' } as const;

  return (
    <MessageScreen title={t('signIn.codeTitle')} text={t(`signIn.sent.${stage}`, { email })}>
      {fault && stage === 'queued' && <Notice text={t('signIn.retrying')} />}
      {fault && stage === 'unsent' && (
        <Notice tone="rose" title={t('signIn.notSent')} text={t(`mail.faults.${fault}`)} />
      )}
      {refusal && <Notice text={failureText(new Failure(refusal))} />}
      {pasting ? (
        <LinkForm onSubmit={onLink} />
      ) : (
        <CodeForm onSubmit={(code) => signIn.verify(email, code)} />
      )}
      <ErrorNotice text={resend.error} />
      {resent && hasLeft && <Notice tone="mint" icon="check" text={t('signIn.resent')} />}
      <View style={[shared.wrap, shared.centered]}>
        <Button {...plain} label={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
        <Button {...plain} label={t('signIn.otherEmail')} onPress={() => signIn.startOver()} />
        <Button
          {...plain}
          label={t(pasting ? 'signIn.link.typeCode' : 'signIn.link.paste')}
          onPress={() => setPasting(!pasting)}
        />
      </View>
    </MessageScreen>
  );
}
