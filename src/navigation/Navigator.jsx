import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, Platform } from 'react-native';

import LayerHost from '../components/modals/LayerHost';
import { colors } from '../constants/theme';
import { createCache } from '../lib/core/cache';
import { useFollowViewer } from '../lib/viewer';
import Frame from './Frame';
import RouteScreen from './RouteScreen';
import Tabs from './Tabs';
import { guardScreen } from './guardScreen';
import { signedInLinks, signedOutLinks, takeOpeningState } from './links';
import { pushedPaths, signedOutPaths, tabRoutes } from './routes';

const Stack = createNativeStackNavigator();

// Phones stay upright and tablets turn. app.json can say so for an iPad only.
const TABLET_SIDE = 600;
const { width, height } = Dimensions.get('screen');
const isAndroidTablet = Platform.OS === 'android' && Math.min(width, height) >= TABLET_SIDE;
const screenOptions = { headerShown: false, ...(isAndroidTablet && { orientation: 'default' }) };

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    notification: colors.danger,
  },
};

// The first screen is drawn once, with its saved copy, rather than first as a skeleton.
const OnceRestored = ({ children }) => (useIsRestoring() ? null : children);

/** Mounted afresh for each person, with their own cache and history. */
const Navigator = ({ userId }) => {
  const { t } = useTranslation();
  const [cache] = useState(() => createCache(userId));
  const [openingState] = useState(() => (userId ? takeOpeningState() : undefined));
  const navigation = useNavigationContainerRef();
  useFollowViewer(cache.client, () =>
    navigation.current?.resetRoot({ routes: [{ name: 'Tabs' }] }),
  );
  return (
    <PersistQueryClientProvider {...cache}>
      <OnceRestored>
        <NavigationContainer
          ref={navigation}
          theme={theme}
          initialState={openingState}
          linking={userId ? signedInLinks : signedOutLinks}
          documentTitle={{ formatter: () => t('common.appName') }}
        >
          <LayerHost>
            <Stack.Navigator
              screenOptions={screenOptions}
              layout={(props) => <Frame {...props} />}
              screenLayout={guardScreen}
            >
              {Object.keys(userId ? { ...tabRoutes, ...pushedPaths } : signedOutPaths).map(
                (name) => (
                  <Stack.Screen
                    key={name}
                    name={name}
                    component={name in tabRoutes ? Tabs : RouteScreen}
                  />
                ),
              )}
            </Stack.Navigator>
          </LayerHost>
        </NavigationContainer>
      </OnceRestored>
    </PersistQueryClientProvider>
  );
};

export default Navigator;
