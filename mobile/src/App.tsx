import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OpenSheetsProvider } from './components/common/BehindSheets';
import { ConfirmProvider } from './components/common/ConfirmProvider';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ToastProvider } from './components/common/ToastProvider';
import { FlagSheetProvider } from './components/moderation/FlagSheetProvider';
import { DeviceContext } from './device/context';
import type { DeviceServices } from './device/services';
import { useAppTheme } from './hooks/account/useAppTheme';
import { RootStack } from './navigation/RootStack';
import { StoreProvider } from './store/StoreProvider';
import { ThemeContext } from './styles/theme';

export function App({ services }: { services: DeviceServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={services}>
          <ErrorBoundary>
            <StoreProvider services={services}>
              <ThemedApp />
            </StoreProvider>
          </ErrorBoundary>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const theme = useAppTheme();
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* Inside the store, so that the outbox keeps sending when a screen fails. */}
      <ErrorBoundary>
        <ToastProvider>
          <ConfirmProvider>
            <OpenSheetsProvider>
              <FlagSheetProvider>
                <RootStack />
              </FlagSheetProvider>
            </OpenSheetsProvider>
          </ConfirmProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeContext>
  );
}
