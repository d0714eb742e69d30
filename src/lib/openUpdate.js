import { Linking, Platform } from 'react-native';

import app from '../../app.json';

const { ios, android } = app.expo;

export const openUpdate = () =>
  Linking.openURL(
    Platform.select({
      // Apple gives an app its address only once it is registered in the store.
      ios: ios.appStoreUrl ?? 'https://apps.apple.com',
      android: `https://play.google.com/store/apps/details?id=${android.package}`,
    }),
  );
