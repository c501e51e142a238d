import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { shared } from '~/src/styles/shared';
import { colors, space } from '~/src/styles/theme';
import type { Action } from '~/src/types/forms';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './Notice';
import { Heading, Text } from './Text';

export interface Question {
  title: string;
  text: string;
  confirm: string;
}

interface DialogProps extends Question {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  text,
  confirm,
  onConfirm,
  onCancel,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
        <View style={[shared.card, styles.dialog]}>
          <Heading level={2} variant="heading">
            {title}
          </Heading>
          <Text tone="quiet">{text}</Text>
          <View style={shared.wrap}>
            <Button
              kind="plain"
              label={t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button kind="danger" label={confirm} onPress={onConfirm} style={styles.button} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  question: Question;
  action: Action;
}

/** A button for what cannot be undone: it asks first, and shows a refusal under itself. */
export function ConfirmButton({ question, action, ...button }: ConfirmButtonProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    action.run();
  };
  return (
    <>
      <Button kind="plainDanger" {...button} busy={action.busy} onPress={() => setAsking(true)} />
      <ErrorNotice text={action.error} />
      {asking && (
        <ConfirmDialog {...question} onConfirm={confirm} onCancel={() => setAsking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.edge },
  dialog: { width: '100%', maxWidth: 400, borderWidth: 1, borderColor: colors.raised },
  button: { flexGrow: 1 },
});
