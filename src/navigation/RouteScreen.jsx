import { useQuery } from '@tanstack/react-query';
import { createElement } from 'react';

import QueryView from '../components/lists/QueryView';
import HomeScreen from '../presentation/home/HomeScreen';
import { fetchScreens, screensAtHand } from './screenFile';

const LazyScreen = (props) => {
  const screens = screensAtHand();
  const fetching = useQuery({
    queryKey: ['screens'],
    queryFn: fetchScreens,
    enabled: !screens,
    notifyOnChangeProps: screens ? [] : 'all',
    meta: { transient: true },
  });
  if (screens) return createElement(screens[props.route.name]().default, props);
  return <QueryView query={fetching} />;
};

const RouteScreen = (props) =>
  props.route.name === 'Home' ? <HomeScreen {...props} /> : <LazyScreen {...props} />;

export default RouteScreen;
