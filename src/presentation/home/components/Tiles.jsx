import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Tile from '../../../components/cards/Tile';
import Row from '../../../components/layout/Row';
import { badgesOf } from '../../../lib/home';

const TILES = [
  {
    route: 'Staff',
    opens: 'StaffTabs',
    icon: 'briefcase',
    tone: 'danger',
    badge: 'waiting',
    staffOnly: true,
  },
  { route: 'Rooms', icon: 'easel', tone: 'primary' },
  { route: 'Events', icon: 'storefront', tone: 'accent' },
  { route: 'Domiciliations', icon: 'business', tone: 'lagoon' },
  { route: 'Invoices', icon: 'receipt', tone: 'warning', badge: 'unpaid_invoices' },
  { route: 'Messages', icon: 'chatbubbles', tone: 'success', badge: 'unread_messages' },
  { route: 'Documents', icon: 'folder-open', tone: 'primary' },
  { route: 'Account', icon: 'person', tone: 'neutral' },
];

const Tiles = ({ home }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap align="stretch">
      {TILES.filter((tile) => home.profile.is_staff || !tile.staffOnly).map(
        ({ route, opens = route, icon, tone, badge }) => {
          const count = badgesOf(home)[badge];
          return (
            <Tile
              key={route}
              icon={icon}
              tone={tone}
              count={count}
              label={t(`home.tiles.${route}.label`)}
              detail={
                count > 0 ? t(`common.badges.${badge}`, { count }) : t(`home.tiles.${route}.detail`)
              }
              onPress={() => navigation.navigate(opens)}
            />
          );
        },
      )}
    </Row>
  );
};

export default Tiles;
