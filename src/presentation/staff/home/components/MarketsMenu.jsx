import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';

/** The markets under way, each one tap from its roster. */
const MarketsMenu = ({ markets }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    markets.length > 0 && (
      <Menu title={t('popup.roster.title')}>
        {markets.map(({ id, title, hours }) => (
          <MenuRow
            key={id}
            icon="clipboard"
            tone="accent"
            label={title}
            detail={hours}
            onPress={() => navigation.navigate('StaffRoster', { eventId: id })}
          />
        ))}
      </Menu>
    )
  );
};

export default MarketsMenu;
