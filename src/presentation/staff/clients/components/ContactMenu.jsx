import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import { showSuccess } from '../../../../components/feedback/toast';
import { formatPhone, formatRegistration } from '../../../../utils/identifiers';

const ContactMenu = ({ client: { phone, email, billing_address: address, siren } }) => {
  const { t } = useTranslation();
  // A front-desk tablet may have no app to call or write with.
  const reach = (link, value) =>
    Linking.openURL(link).catch(async () => {
      await setStringAsync(value);
      showSuccess(t('staffClients.client.copied'), value);
    });

  return (
    <Menu title={t('staffClients.client.contact')}>
      {Boolean(phone) && (
        <MenuRow
          icon="call"
          tone="success"
          label={t('staffClients.client.call')}
          detail={formatPhone(phone)}
          onPress={() => reach(`tel:${phone}`, phone)}
        />
      )}
      <MenuRow
        icon="mail"
        label={t('staffClients.client.write')}
        detail={email}
        onPress={() => reach(`mailto:${email.replace(/^[^@]+/, encodeURIComponent)}`, email)}
      />
      {Boolean(address) && (
        <MenuRow
          icon="location-outline"
          tone="neutral"
          label={t('staffClients.client.address')}
          detail={address}
        />
      )}
      {Boolean(siren) && (
        <MenuRow
          icon="ribbon-outline"
          tone="neutral"
          label={t('staffClients.client.siren')}
          detail={formatRegistration(siren)}
        />
      )}
    </Menu>
  );
};

export default ContactMenu;
