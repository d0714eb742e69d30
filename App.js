import { preventAutoHideAsync } from 'expo-splash-screen';

import Root from './src/navigation/Root';
// These two set up libraries as they load, which cannot wait for their first use.
import './src/lib/core/connection';
import './src/utils/format';

preventAutoHideAsync();

export default Root;
