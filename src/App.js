import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Toast } from './components/Toast.js';
import { ServicesContext } from './hooks/useServices.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { ErrorScreen } from './screens/Error/ErrorScreen.js';
import { SplashScreen } from './screens/Splash/SplashScreen.js';
import { startRuntime } from './startRuntime.js';
import { loadFonts } from './styles/fonts.js';

function RunningApp({ services }) {
  const [store, setStore] = useState(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const runtimePromise = startRuntime(services);
    Promise.all([runtimePromise, loadFonts()])
      .then(([runtime]) => setStore(runtime.store), showBoundary)
      .finally(hideSplashScreen);
    return () => {
      runtimePromise.then((runtime) => runtime.stop()).catch(console.error);
    };
  }, [services, showBoundary]);

  if (!store) return <SplashScreen />;
  return (
    <StoreProvider store={store}>
      <RootNavigator />
      <Toast />
    </StoreProvider>
  );
}

/** `services` holds everything that differs between a phone and a test; see src/platform. */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <RunningApp services={services} />
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
