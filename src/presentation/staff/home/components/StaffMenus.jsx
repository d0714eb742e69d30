import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import CountBadge from '../../../../components/pills/CountBadge';

const MENUS = {
  billing: [
    { route: 'StaffNewInvoice', icon: 'add-circle-outline', tone: 'warning' },
    { route: 'StaffInvoices', icon: 'receipt-outline', tone: 'warning' },
    {
      place: 'overdue',
      route: 'StaffInvoices',
      params: { filter: 'overdue' },
      icon: 'alarm-outline',
      tone: 'danger',
      badge: 'overdue',
    },
    { route: 'StaffRefunds', icon: 'arrow-undo-outline', tone: 'danger', badge: 'refunds' },
  ],
  centre: [
    { route: 'StaffClients', icon: 'people-outline', tone: 'success' },
    { route: 'StaffRooms', icon: 'easel-outline' },
    { route: 'StaffClosures', icon: 'lock-closed-outline' },
    { route: 'StaffEvents', icon: 'storefront-outline', tone: 'accent' },
    { route: 'StaffSettings', icon: 'settings-outline', tone: 'neutral' },
  ],
};

const StaffMenus = ({ counts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return Object.entries(MENUS).map(([menu, rows]) => (
    <Menu key={menu} title={t(`staff.menus.${menu}`)}>
      {rows.map(({ route, place = route, params, badge, ...look }) => (
        <MenuRow
          key={place}
          {...look}
          label={t(`staff.places.${place}`)}
          trailing={<CountBadge count={counts[badge]} />}
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
    </Menu>
  ));
};

export default StaffMenus;
