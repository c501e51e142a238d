import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { AccountProvider } from './hooks/account/AccountProvider';
import { startI18n } from '~/locales/index';
import { RootNavigator } from './navigators/RootNavigator';
import { colors } from './styles/theme';

export function App(): ReactNode {
  const [i18n] = useState(startI18n);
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
