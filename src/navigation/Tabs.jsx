import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { guardScreen } from './guardScreen';
import { tabRoutes } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={guardScreen}
    tabBar={(props) => <TabBar {...props} />}
  >
    {tabRoutes.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

export default Tabs;
