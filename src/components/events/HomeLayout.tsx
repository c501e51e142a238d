import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Avatar } from '~/protocol/avatar';
import { Portrait } from '~/src/components/avatar/Portrait';
import { Logo } from '~/src/components/ui/Logo';
import { Frame } from '~/src/components/ui/Screen';
import { Tappable } from '~/src/components/ui/Tappable';
import { Heading } from '~/src/components/ui/Text';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import { radius, space } from '~/src/styles/theme';

interface Props {
  avatar: Avatar | null;
  onProfile: () => void;
  /** Beside the list on a tablet. */
  aside: ReactNode;
  children: ReactNode;
}

export function HomeLayout({ avatar, onProfile, aside, children }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  return (
    <Frame>
      <View style={styles.page}>
        <View style={[shared.tightRow, styles.bar]}>
          <Logo size={30} />
          <Heading variant="heading" style={shared.grow}>
            {t('common.appName')}
          </Heading>
          <Tappable
            role="button"
            aria-label={t('profile.title')}
            onPress={onProfile}
            style={({ pressed }) => [styles.profile, pressed && shared.pressed]}
          >
            <Portrait avatar={avatar} size={44} />
          </Tappable>
        </View>
        <View style={styles.columns}>
          {wide && <View style={styles.aside}>{aside}</View>}
          <View style={shared.grow}>{children}</View>
        </View>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: 1080, alignSelf: 'center' },
  bar: { minHeight: 72, paddingHorizontal: space.edge },
  profile: { borderRadius: radius.pill },
  columns: { flex: 1, flexDirection: 'row' },
  aside: { width: 480, maxHeight: 680, paddingHorizontal: space.edge, paddingBottom: space.xl },
});
