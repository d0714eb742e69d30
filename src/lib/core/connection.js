import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { settings } from '../../constants/settings';

// iOS tells NetInfo nothing in the background, so it can still say offline on return. Any answer
// from our own server shows otherwise.
const checkConnection = () =>
  fetch(`${settings.supabaseUrl}/auth/v1/health`, {
    headers: { apikey: settings.supabaseKey },
  }).then(
    () => onlineManager.setOnline(true),
    () => {},
  );

// Left on, NetInfo would poll a third party to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false));
AppState.addEventListener('change', (state) => {
  focusManager.setFocused(state === 'active');
  if (state === 'active' && !onlineManager.isOnline()) checkConnection();
});

const subscribe = (listener) => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(subscribe, isOnline);

export const untilOnline = () =>
  new Promise((resolve) => {
    if (isOnline()) return resolve();
    const stop = subscribe(() => {
      stop();
      resolve();
    });
  });
