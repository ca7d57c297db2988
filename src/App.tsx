import './i18n';
import { type ComponentType, useEffect } from 'react';
import { Platform, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LanguageProvider } from './components/language/LanguageProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { ToastProvider } from './components/layout/ToastProvider';
import { RepeatTapProvider } from './components/ui/RepeatTapShield';
import { RootNavigator } from './navigation/RootNavigator';
import { type DevicePlatform, PlatformContext } from './platform/PlatformContext';
import { retrySessionRestore } from './redux/authThunks';
import { runBackgroundSync } from './redux/backgroundSync';
import { type AppDependencies, createStore } from './redux/createStore';
import { subscribeToDeviceState } from './redux/deviceListeners';

type AppStore = ReturnType<typeof createStore>;

function App({ platform, store }: { platform: DevicePlatform; store: AppStore }) {
  useEffect(() => store.dispatch(subscribeToDeviceState()), [store]);
  // The background task may have created the store while the tokens were unreadable.
  useEffect(() => {
    store.dispatch(retrySessionRestore());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <StoreProvider store={store}>
            {/* On iOS, RootViewController in AppDelegate.swift sets the style, and StatusBar logs an error. */}
            {Platform.OS === 'android' && <StatusBar barStyle="light-content" />}
            <KeyboardProvider>
              <LanguageProvider>
                <ErrorBoundary crashReporter={platform.crashReporter}>
                  <ToastProvider>
                    <RepeatTapProvider>
                      <RootNavigator />
                    </RepeatTapProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </LanguageProvider>
            </KeyboardProvider>
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/**
 * Returns the root component, and registers the background task. Android remounts the component whenever it
 * recreates the activity. All mounts and the task share one store: two would overwrite each other's send queue.
 */
export function createApp(dependencies: AppDependencies): ComponentType {
  let store: AppStore | undefined;
  // Android also loads the bundle for a notification event, which must not start a session.
  const getStore = () => (store ??= createStore(dependencies));

  dependencies.platform.backgroundTask.registerTask(() => getStore().dispatch(runBackgroundSync()));
  return function Root() {
    return <App platform={dependencies.platform} store={getStore()} />;
  };
}
