import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import { showSuccess } from '../../../components/feedback/toast';
import { formatPhone } from '../../../utils/identifiers';

const CHANNELS = [
  { field: 'phone', scheme: 'tel', icon: 'call-outline', format: formatPhone },
  { field: 'email', scheme: 'mailto', icon: 'mail-outline', format: String },
];

const CentreContacts = ({ centre }) => {
  const { t } = useTranslation();
  // A tablet cannot call, and a phone may have no mail app.
  const contact = (scheme, address) =>
    Linking.openURL(`${scheme}:${address}`).catch(async () => {
      await setStringAsync(address);
      showSuccess(t('account.centre.copied'), address);
    });

  return (
    <Menu title={t('account.menus.centre')}>
      <MenuRow icon="location-outline" tone="lagoon" label={centre.name} detail={centre.address} />
      {CHANNELS.filter(({ field }) => centre[field]).map(({ field, scheme, icon, format }) => (
        <MenuRow
          key={field}
          icon={icon}
          tone="lagoon"
          label={t(`account.centre.${field}`)}
          detail={format(centre[field])}
          onPress={() => contact(scheme, centre[field])}
        />
      ))}
    </Menu>
  );
};

export default CentreContacts;
