import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from '../components/feedback/ToastHost';
import { missingSettings } from '../constants/settings';
import { colors } from '../constants/theme';
import { restoreSession, useSession } from '../lib/core/session';
import { restoreLanguage } from '../lib/language';
import { restoreStaffTabs } from '../lib/staffPlace';
import CrashScreen from '../presentation/system/CrashScreen';
import MissingSettingsScreen from '../presentation/system/MissingSettingsScreen';
import GestureRoot from './GestureRoot';
import Navigator from './Navigator';
import { readLaunchLink } from './links';

const isConfigured = missingSettings.length === 0;

const Root = () => {
  const userId = useSession((session) => session.userId);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Storage that cannot be read only means signing in again.
    Promise.allSettled([
      restoreLanguage(),
      restoreStaffTabs(),
      readLaunchLink(),
      isConfigured && restoreSession(),
    ]).then(() => {
      setReady(true);
      hideAsync();
    });
  }, []);

  return (
    <GestureRoot style={styles.window}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          {ready &&
            (isConfigured ? <Navigator key={userId} userId={userId} /> : <MissingSettingsScreen />)}
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.page },
});

export default Root;
