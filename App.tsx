import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppRoot } from './src/components/app/AppRoot';
import { COLORS } from './src/config/theme';
import { RuntimeContext } from './src/hooks/useRuntime';
import type { Services } from './src/services/Services';
import { startAppRuntime } from './src/stores/appRuntime';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [runtime] = useState(() => startAppRuntime(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <AppRoot />
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.room },
});
