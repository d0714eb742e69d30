import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import MenuRow from '../../../components/cards/MenuRow';
import Icon from '../../../components/text/Icon';
import { space } from '../../../constants/theme';
import ClientIdentity from './ClientIdentity';

/** A row for a Menu that opens a client's page. `client` is null once the account is deleted. */
const ClientRow = ({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!client) {
    return <MenuRow icon="person-outline" tone="neutral" label={t('common.deletedAccount')} />;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('StaffClient', { userId: client.id })}
      style={styles.row}
    >
      <ClientIdentity client={client}>
        <Icon name="chevron-forward" size="sm" color="outline" />
      </ClientIdentity>
    </Touchable>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });

export default ClientRow;
