import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Avatar, randomAvatar } from '~/protocol/avatar';
import { AvatarOptions } from '~/src/components/avatar/AvatarOptions';
import { BuilderLayout } from '~/src/components/avatar/BuilderLayout';
import { Portrait } from '~/src/components/avatar/Portrait';
import { SignedInAs } from '~/src/components/avatar/SignedInAs';
import { DiscardDialog } from '~/src/components/forms/DiscardDialog';
import { FormText } from '~/src/components/forms/FormText';
import { Button, IconButton } from '~/src/components/ui/Button';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { Frame, TopBar } from '~/src/components/ui/Screen';
import { WorldView } from '~/src/components/world/WorldView';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useMe } from '~/src/hooks/account/useMe';
import { useProfileForm } from '~/src/hooks/account/useProfileForm';
import { useWorld } from '~/src/hooks/bridge/useWorld';
import { useDiscardGuard } from '~/src/hooks/forms/useDiscardGuard';
import { useSaveMe } from '~/src/hooks/queries/me';
import { useAction } from '~/src/hooks/useAction';
import { shared } from '~/src/styles/shared';
import type { ScreenProps } from '~/src/types/navigation';

interface BuilderProps {
  /** All are missing on the first sign-in, when the builder is not on the stack. */
  onBack?: () => void;
  onSaved?: () => void;
  onChanged?: (changed: boolean) => void;
}

export function AvatarBuilder({ onBack, onSaved, onChanged }: BuilderProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const me = useMe();
  const saveMe = useSaveMe();
  const signOut = useAction(api.signOut);
  const [suggested] = useState(randomAvatar);
  const [chosen, setAvatar] = useState<Avatar>();
  const avatar = chosen ?? me.avatar ?? suggested;
  const [world, { generation, view }] = useWorld();
  const { form, submit, busy, error } = useProfileForm(me, async (edits) => {
    const savedMe = await saveMe({ ...edits, avatar: me.avatar ? chosen : avatar });
    onSaved?.();
    return savedMe;
  });
  const changed = chosen !== undefined || form.formState.isDirty;

  useEffect(() => world.set({ type: 'preview', data: avatar }), [world, avatar]);
  useEffect(() => onChanged?.(changed), [onChanged, changed]);

  const preview = (
    <>
      <View style={[StyleSheet.absoluteFill, view !== 'ready' && shared.unseen]}>
        <WorldView key={generation} server={api.baseUrl} host={world} title={t('avatar.preview')} />
      </View>
      {view !== 'ready' && <Portrait avatar={avatar} size={140} />}
    </>
  );
  return (
    <Frame>
      <TopBar title={t(onBack ? 'avatar.title' : 'avatar.firstTitle')} onBack={onBack} />
      <BuilderLayout
        preview={preview}
        previewAction={
          <IconButton
            repeatable
            icon="shuffle"
            ground="raised"
            label={t('avatar.shuffle')}
            onPress={() => setAvatar(randomAvatar())}
          />
        }
        footer={
          <View style={shared.tightStack}>
            <ErrorNotice text={error} />
            <Button kind="main" label={t('common.save')} busy={busy} onPress={submit} />
          </View>
        }
      >
        {!onBack && <SignedInAs email={me.email} signOut={signOut} />}
        <FormText
          control={form.control}
          name="displayName"
          label={t('profile.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          submitBehavior="blurAndSubmit"
        />
        <AvatarOptions avatar={avatar} onChange={setAvatar} />
      </BuilderLayout>
    </Frame>
  );
}

export function AvatarScreen({ navigation }: ScreenProps<'Avatar'>): ReactNode {
  const [changed, setChanged] = useState(false);
  const guard = useDiscardGuard(changed);
  const leaveSaved = (): void => {
    guard.release();
    navigation.goBack();
  };
  return (
    <>
      <AvatarBuilder onBack={navigation.goBack} onSaved={leaveSaved} onChanged={setChanged} />
      <DiscardDialog {...guard} />
    </>
  );
}
