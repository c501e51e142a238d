import { type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '~/locales';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { AccountProvider } from './hooks/account/AccountProvider';
import { RootNavigator } from './navigators/RootNavigator';
import { colors } from './styles/theme';

export function App(): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: colors.house }}
      >
        <StatusBar barStyle="light-content" />
        <AccountProvider>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </AccountProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
