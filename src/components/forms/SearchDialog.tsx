import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from '~/src/components/ui/Button';
import { Icon } from '~/src/components/ui/Icon';
import { Frame, TopBar } from '~/src/components/ui/Screen';
import { EmptyState } from '~/src/components/ui/States';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';
import type { Option } from '~/src/types/forms';
import { TextField } from './TextField';

interface Props {
  title: string;
  /** Says what can be searched for. */
  searchLabel: string;
  value: string;
  search: (query: string) => readonly (Option & { detail?: string })[];
  onPick: (value: string) => void;
  onClose: () => void;
}

/** Picks one of more options than anyone would scroll through. Enter takes the best match. */
export function SearchDialog(props: Props): ReactNode {
  const { title, searchLabel, value, search, onPick, onClose } = props;
  const { t } = useTranslation();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [query, setQuery] = useState('');
  const found = search(query);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={() => input.current?.focus()}
      onRequestClose={onClose}
    >
      <Frame>
        <View style={styles.column}>
          <TopBar
            title={title}
            action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          />
          <View style={styles.search}>
            <TextField
              inputRef={input}
              label={searchLabel}
              value={query}
              onChange={setQuery}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
              onSubmitEditing={() => found[0] && onPick(found[0].value)}
            />
          </View>
          <FlatList
            // A new search starts at the top.
            key={query}
            data={found}
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => (
              <Row {...item} picked={item.value === value} onPress={() => onPick(item.value)} />
            )}
            ListEmptyComponent={
              <EmptyState title={t('common.noMatch')} text={t('common.noMatchText')} />
            }
            initialNumToRender={14}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
          />
        </View>
      </Frame>
    </Modal>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  picked: boolean;
  onPress: () => void;
}

const Row = ({ label, detail, picked, onPress }: RowProps): ReactNode => (
  <Tappable
    role="button"
    onPress={onPress}
    style={({ pressed }) => [shared.row, styles.row, (pressed || picked) && styles.marked]}
  >
    <View style={shared.grow}>
      <Text variant="strong">{label}</Text>
      {detail && (
        <Text variant="caption" tone="quiet" numberOfLines={1}>
          {detail}
        </Text>
      )}
    </View>
    {picked && <Icon name="check" tone="mint" size={20} />}
  </Tappable>
);

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  search: { paddingHorizontal: space.edge, paddingBottom: space.md },
  list: { paddingHorizontal: space.edge, paddingBottom: space.xl },
  row: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.medium,
  },
  marked: { backgroundColor: colors.raised },
});
