import { preventAutoHideAsync } from 'expo-splash-screen';

import Root from './src/navigation/Root';

preventAutoHideAsync();

export default Root;
