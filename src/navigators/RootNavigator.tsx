import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '~/src/hooks/account/AccountProvider';
import { useSignInLink } from '~/src/hooks/account/useSignInLink';
import { AvatarScreen } from '~/src/screens/AvatarScreen';
import { CreateEventScreen, EditEventScreen } from '~/src/screens/EventFormScreen';
import { EventScreen } from '~/src/screens/EventScreen';
import { HomeScreen } from '~/src/screens/HomeScreen';
import { JoinScreen } from '~/src/screens/JoinScreen';
import { ProfileScreen } from '~/src/screens/ProfileScreen';
import { VenueScreen } from '~/src/screens/venue/VenueScreen';
import { colors } from '~/src/styles/theme';
import type { Routes } from '~/src/types/navigation';
import { Gate } from './Gate';
import { linking } from './linking';

const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.house, card: colors.house },
};

export function RootNavigator(): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigationContainerRef<Routes>();
  const { signInNumber } = useAccount();
  const signInLink = useSignInLink();
  const lastSignIn = useRef(signInNumber);

  // Whoever signs in next starts at Home, unless a join link is waiting for them.
  useEffect(() => {
    const signedOut = lastSignIn.current !== null && lastSignIn.current !== signInNumber;
    lastSignIn.current = signInNumber;
    if (signedOut && navigation.isReady() && navigation.getCurrentRoute()?.name !== 'Join') {
      navigation.reset({ routes: [{ name: 'Home' }] });
    }
  }, [navigation, signInNumber]);

  const invite = (code: string): void =>
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Join', params: { code } }] });

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      direction={i18n.dir()}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => {
          const join = state.routes.find((route) => route.name === 'Join');
          return (
            <Gate
              invitation={join?.params as Routes['Join'] | undefined}
              onInvited={invite}
              signInLink={signInLink}
            >
              {children}
            </Gate>
          );
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen
          name="CreateEvent"
          component={CreateEventScreen}
          options={{ title: t('eventForm.create') }}
        />
        <Stack.Screen
          name="EditEvent"
          component={EditEventScreen}
          options={{ title: t('eventForm.edit') }}
        />
        <Stack.Screen name="Event" component={EventScreen} />
        {/* The joystick sits where the swipe back starts. */}
        <Stack.Screen name="Venue" component={VenueScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="Profile"
          component={ProfileScreen}
          options={{ title: t('profile.title') }}
        />
        <Stack.Screen
          name="Avatar"
          component={AvatarScreen}
          options={{ title: t('avatar.title') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
