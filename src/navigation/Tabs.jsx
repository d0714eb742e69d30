import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import RouteScreen from './RouteScreen';
import TabBar from './TabBar';
import { guardScreen } from './guardScreen';
import { tabRoutes } from './routes';

const Tab = createBottomTabNavigator();

/** The client's tabs or the staff's, by the name of its route. */
const Tabs = ({ route }) => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={guardScreen}
    tabBar={(props) => <TabBar section={route.name} {...props} />}
  >
    {tabRoutes[route.name].map(({ name }) => (
      <Tab.Screen key={name} name={name} component={RouteScreen} />
    ))}
  </Tab.Navigator>
);

export default Tabs;
