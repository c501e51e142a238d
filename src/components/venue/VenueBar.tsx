import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '~/src/components/ui/Button';
import { Heading, Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';

interface Props {
  title: string;
  /** Where the user is, and with how many. */
  whereabouts: string | null;
  onLeave: () => void;
  onHost: (() => void) | null;
}

export function VenueBar({ title, whereabouts, onLeave, onHost }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[shared.tightRow, shared.passThrough]}>
      <IconButton icon="leave" ground="veil" label={t('venue.leave')} onPress={onLeave} />
      <View style={[shared.grow, styles.middle, shared.passThrough]}>
        <View style={styles.plate}>
          <Heading variant="label" center numberOfLines={1}>
            {title}
          </Heading>
          {whereabouts && (
            <Text variant="caption" tone="quiet" center numberOfLines={1} testID="whereabouts">
              {whereabouts}
            </Text>
          )}
        </View>
      </View>
      {onHost ? (
        <IconButton
          icon="host"
          ground="veil"
          tone="brass"
          label={t('host.title')}
          onPress={onHost}
        />
      ) : (
        <View style={[styles.balance, shared.untouchable]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center' },
  plate: {
    maxWidth: '100%',
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.edge,
    borderRadius: radius.pill,
    backgroundColor: colors.veil,
  },
  balance: { width: sizes.control },
});
