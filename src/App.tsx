import { type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { followLocale, i18n } from '~/locales';
import { Direction } from './components/ui/Direction';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { AccountProvider } from './hooks/account/AccountProvider';
import { deviceLocale } from './hooks/device/locale';
import { RootNavigator } from './navigators/RootNavigator';
import { colors } from './styles/theme';

followLocale(deviceLocale());

export function App(): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: colors.house }}
      >
        <StatusBar barStyle="light-content" />
        <Direction>
          <AccountProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </AccountProvider>
        </Direction>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
