import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import { formatPhone } from '../../../utils/identifiers';

const AccountMenus = ({ profile, onOpen }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const opening = (sheet) => ({ label: t(`account.${sheet}.title`), onPress: () => onOpen(sheet) });

  return (
    <>
      <Menu title={t('account.menus.profile')}>
        <MenuRow
          {...opening('details')}
          icon="person-outline"
          detail={formatPhone(profile.phone) || t('account.details.none')}
        />
        <MenuRow
          {...opening('billing')}
          icon="business-outline"
          detail={profile.company_name ?? profile.billing_address ?? t('account.billing.none')}
        />
        <MenuRow
          {...opening('language')}
          icon="globe-outline"
          detail={t(`account.language.names.${i18n.language}`)}
        />
      </Menu>
      <Menu title={t('account.menus.privacy')}>
        <MenuRow {...opening('password')} icon="key-outline" tone="success" />
        <MenuRow
          icon="shield-checkmark-outline"
          tone="success"
          label={t('account.data.title')}
          detail={t('account.data.detail')}
          onPress={() => navigation.navigate('YourData')}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Menu>
    </>
  );
};

export default AccountMenus;
