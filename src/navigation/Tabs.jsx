import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';
import { guardScreen } from './guardScreen';
import { tabRoutes } from './routes';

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
