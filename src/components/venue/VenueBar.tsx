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
  whereabouts: string | undefined;
  onLeave: () => void;
  /** Buttons, at the end. */
  children: ReactNode;
}

export function VenueBar({ title, whereabouts, onLeave, children }: Props): ReactNode {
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
            <Text variant="caption" tone="quiet" center numberOfLines={2} testID="whereabouts">
              {whereabouts}
            </Text>
          )}
        </View>
      </View>
      <View style={[shared.tightRow, shared.passThrough, styles.buttons]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center' },
  plate: {
    maxWidth: '100%',
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.veil,
  },
  // Even when empty it is as wide as Leave, which keeps the title in the middle.
  buttons: { minWidth: sizes.control },
});
