import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '~/protocol/limits';
import { countCharacters } from '~/protocol/text';
import { TextField } from '~/src/components/forms/TextField';
import { IconButton } from '~/src/components/ui/Button';
import { colors, space } from '~/src/styles/theme';
import { enterToSend } from './enterToSend';

const COUNT_FROM = 100;

interface Props {
  placeholder: string;
  text: string;
  setText: (text: string) => void;
  problem: string | null;
  send: (() => void) | null;
  /** A notice, above the field. */
  children?: ReactNode;
}

export function Composer({
  placeholder,
  text,
  setText,
  problem,
  send,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const left = LIMITS.chatBody.max - countCharacters(text);
  const submit = (): void => send?.();
  return (
    <View style={styles.composer}>
      {children}
      <TextField
        {...enterToSend(submit)}
        label={t('chat.message')}
        hideLabel
        placeholder={placeholder}
        multiline
        submitBehavior="newline"
        value={text}
        onChange={setText}
        error={problem ?? undefined}
        hint={left >= 0 && left <= COUNT_FROM ? t('chat.left', { count: left }) : undefined}
        style={styles.input}
        beside={
          <IconButton
            icon="send"
            label={t('chat.send')}
            ground={send ? 'spotlight' : 'raised'}
            tone={send ? 'house' : 'text'}
            disabled={!send}
            onPress={submit}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
  input: { maxHeight: 116, paddingTop: space.md, paddingBottom: space.md, lineHeight: 22 },
});
