import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Columns from '../../../components/layout/Columns';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';

const COLUMNS = [
  {
    clients: [
      { route: 'StaffClients', icon: 'people-outline', tone: 'success' },
      { route: 'StaffImport', icon: 'cloud-upload-outline', tone: 'success' },
    ],
    domiciliation: [
      { route: 'StaffDomiciliations', icon: 'business-outline', tone: 'lagoon' },
      { route: 'StaffPost', icon: 'mail-outline', tone: 'lagoon' },
      { route: 'StaffLegalLists', icon: 'document-text-outline', tone: 'lagoon' },
    ],
    rooms: [
      { route: 'StaffRooms', icon: 'easel-outline' },
      { route: 'StaffClosures', icon: 'lock-closed-outline' },
    ],
  },
  {
    popup: [
      { route: 'StaffEvents', icon: 'storefront-outline', tone: 'accent' },
      { route: 'StaffApplications', icon: 'file-tray-full-outline', tone: 'accent' },
    ],
    billing: [
      { route: 'StaffReminders', icon: 'alarm-outline', tone: 'warning' },
      { route: 'StaffRefunds', icon: 'arrow-undo-outline', tone: 'warning' },
      { route: 'StaffExport', icon: 'download-outline', tone: 'warning' },
    ],
    centre: [
      { route: 'StaffFigures', icon: 'bar-chart-outline' },
      { route: 'StaffSettings', icon: 'settings-outline', tone: 'neutral' },
    ],
  },
];

const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.StaffMore')}>
      <ScrollBody usesWidth>
        <Columns>
          {COLUMNS.map((menus, column) => (
            <Fragment key={column}>
              {Object.entries(menus).map(([menu, rows]) => (
                <Menu key={menu} title={t(`staff.menus.${menu}`)}>
                  {rows.map(({ route, ...look }) => (
                    <MenuRow
                      key={route}
                      {...look}
                      label={t(`staff.places.${route}`)}
                      onPress={() => navigation.navigate(route)}
                    />
                  ))}
                </Menu>
              ))}
            </Fragment>
          ))}
        </Columns>
      </ScrollBody>
    </Screen>
  );
};

export default MoreScreen;
