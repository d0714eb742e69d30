import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';

import CrashScreen from '../presentation/system/CrashScreen';

const ScreenGuard = ({ navigation, children }) => {
  const queryClient = useQueryClient();
  // Saved data may be the cause, and would crash the screen again before it could refresh.
  const recover = () => {
    queryClient.resetQueries();
    if (navigation.canGoBack()) navigation.goBack();
  };
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={recover}>
      {children}
    </ErrorBoundary>
  );
};

/** Keeps a crash within its screen. */
export const guardScreen = ({ navigation, children }) => (
  <ScreenGuard navigation={navigation}>{children}</ScreenGuard>
);
