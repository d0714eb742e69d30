import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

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
    {tabRoutes[route.name].map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

export default Tabs;
