import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { showSuccess } from '../../../components/feedback/toast';
import i18n from '../../../i18n';

/** Opens `link`, or copies `value`: a front-desk tablet may have no app to call or write with. */
export const reach = (link, value) =>
  Linking.openURL(link).catch(async () => {
    await setStringAsync(value);
    showSuccess(i18n.t('staffClients.client.copied'), value);
  });

export const call = (phone) => reach(`tel:${phone}`, phone);
