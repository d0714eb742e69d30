import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from '../components/feedback/ToastHost';
import { missingSettings } from '../constants/settings';
import { colors, size } from '../constants/theme';
import { restoreSession, useSession } from '../lib/core/session';
import { restoreLanguage } from '../lib/language';
import CrashScreen from '../presentation/system/CrashScreen';
import MissingSettingsScreen from '../presentation/system/MissingSettingsScreen';
import Navigator from './Navigator';

const isConfigured = missingSettings.length === 0;

const Root = () => {
  const userId = useSession((session) => session.userId);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Storage that cannot be read only means signing in again.
    Promise.allSettled([restoreLanguage(), isConfigured && restoreSession()]).then(() => {
      setReady(true);
      hideAsync();
    });
  }, []);

  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <View style={styles.column}>
          <StatusBar style="dark" />
          <ErrorBoundary FallbackComponent={CrashScreen}>
            {ready &&
              (isConfigured ? (
                <Navigator key={userId} userId={userId} />
              ) : (
                <MissingSettingsScreen />
              ))}
          </ErrorBoundary>
          <ToastHost />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.lineStrong },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});

export default Root;
