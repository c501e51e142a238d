import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '~/protocol/limits';
import { Portrait } from '~/src/components/avatar/Portrait';
import { DiscardDialog } from '~/src/components/forms/DiscardDialog';
import { FormText } from '~/src/components/forms/FormText';
import { Button } from '~/src/components/ui/Button';
import { ConfirmButton } from '~/src/components/ui/Confirm';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { Screen } from '~/src/components/ui/Screen';
import { Spotlight } from '~/src/components/ui/Spotlight';
import { Text } from '~/src/components/ui/Text';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useMe } from '~/src/hooks/account/useMe';
import { useProfileForm } from '~/src/hooks/account/useProfileForm';
import { useDiscardGuard } from '~/src/hooks/forms/useDiscardGuard';
import { useSaveMe } from '~/src/hooks/queries/me';
import { useAction } from '~/src/hooks/useAction';
import { useFlash } from '~/src/hooks/useFlash';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { colors, space } from '~/src/styles/theme';
import type { ScreenProps } from '~/src/types/navigation';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const api = useApi();
  const me = useMe();
  const saveMe = useSaveMe();
  const [saved, flashSaved] = useFlash(3 * SECOND);
  const { form, submit, busy, error } = useProfileForm(me, async (edits) => {
    const savedMe = await saveMe(edits);
    flashSaved();
    return savedMe;
  });
  const { control, formState } = form;
  const guard = useDiscardGuard(formState.isDirty);

  const signOut = useAction(api.signOut);
  const signOutEverywhere = useAction(api.signOutEverywhere);
  const deleteAccount = useAction(api.deleteAccount);

  const card = (
    <View style={[shared.card, styles.card, wide && styles.tallCard]}>
      <Spotlight />
      <Portrait avatar={me.avatar} size={wide ? 160 : 88} />
      <Text variant="caption" tone="quiet" center style={styles.email}>
        {me.email}
      </Text>
      <Button
        compact
        icon="edit"
        style={styles.edit}
        label={t('profile.editAvatar')}
        onPress={() => navigation.navigate('Avatar')}
      />
    </View>
  );
  const text = { control, onSubmitEditing: submit, autoCapitalize: 'words' } as const;
  return (
    <Screen title={t('profile.title')} onBack={navigation.goBack} aside={card}>
      <FormText {...text} name="displayName" label={t('profile.name')} autoComplete="name" />
      <FormText {...text} name="title" label={t('profile.jobTitle')} />
      <FormText {...text} name="company" label={t('profile.company')} hint={t('profile.hint')} />
      <ErrorNotice text={error} />
      <Button kind="main" label={t('common.save')} busy={busy} onPress={submit} />
      {saved && <Notice tone="mint" icon="check" text={t('profile.saved')} />}
      <View style={[shared.tightStack, styles.account]}>
        <Button label={t('profile.signOut')} busy={signOut.busy} onPress={signOut.run} />
        <ConfirmButton
          kind="plain"
          label={t('profile.signOutEverywhere')}
          question={t('profile.questions.signOutEverywhere', { returnObjects: true })}
          action={signOutEverywhere}
        />
        <ConfirmButton
          label={t('profile.delete')}
          question={t('profile.questions.deleteAccount', { returnObjects: true })}
          action={deleteAccount}
        />
      </View>
      <DiscardDialog {...guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: space.md, overflow: 'hidden' },
  tallCard: { minHeight: 480 },
  edit: { backgroundColor: colors.house },
  email: { alignSelf: 'stretch' },
  account: { paddingTop: space.lg },
});
