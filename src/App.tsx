import './i18n';

import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LanguageProvider } from './components/language/LanguageProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { ToastProvider } from './components/layout/ToastProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { PlatformContext } from './platform/PlatformContext';
import { type AppDependencies, createStore } from './redux/createStore';
import { subscribeToDeviceState } from './redux/deviceListeners';

export function App(dependencies: AppDependencies) {
  const { platform } = dependencies;
  const [store] = useState(() => createStore(dependencies));

  useEffect(() => store.dispatch(subscribeToDeviceState()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <StoreProvider store={store}>
            <StatusBar barStyle="light-content" />
            <LanguageProvider>
              <ErrorBoundary crashReporter={platform.crashReporter}>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </LanguageProvider>
          </StoreProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
