import { useQuery } from '@tanstack/react-query';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../components/layout/Screen';
import QueryView from '../components/lists/QueryView';
import HomeScreen from '../presentation/home/HomeScreen';
import { pushedPaths } from './routes';
import { fetchScreens, screensAtHand } from './screenFile';

const LazyScreen = (props) => {
  const { t } = useTranslation();
  const screens = screensAtHand();
  const fetching = useQuery({
    queryKey: ['screens'],
    queryFn: fetchScreens,
    enabled: !screens,
    // The browser may have kept the file.
    networkMode: 'offlineFirst',
    notifyOnChangeProps: screens ? [] : 'all',
    meta: { transient: true },
  });
  if (screens) return createElement(screens[props.route.name]().default, props);
  return (
    <Screen title={t('common.appName')} header={fetching.failureCount === 0 ? null : undefined}>
      <QueryView query={fetching} />
    </Screen>
  );
};

// A link to another record of the screen in view only changes its route's params. Nothing that was
// open or typed for the first record may carry over.
const recordOf = ({ name, params }) =>
  pushedPaths[name]?.replace(/:(\w+)/g, (_part, param) => params?.[param]);

const RouteScreen = (props) =>
  props.route.name === 'Home' ? (
    <HomeScreen {...props} />
  ) : (
    <LazyScreen key={recordOf(props.route)} {...props} />
  );

export default RouteScreen;
