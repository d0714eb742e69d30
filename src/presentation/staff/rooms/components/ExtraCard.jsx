import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Row from '../../../../components/layout/Row';
import Tag from '../../../../components/pills/Tag';
import { describeExtraPrice } from '../../../shared/rooms/slotWords';

const ExtraCard = ({ extra, rooms, onPress }) => {
  const { t } = useTranslation();
  const offered = rooms.filter(({ id }) => extra.room_ids.includes(id));
  const isEverywhere = offered.length > 1 && offered.length === rooms.length;
  return (
    <Menu>
      <MenuRow
        icon={extra.per_person ? 'cafe-outline' : 'cube-outline'}
        tone="warning"
        label={extra.name}
        detail={describeExtraPrice(extra)}
        pill={
          <Row wrap gap="xs">
            {offered.length === 0 && <Tag label={t('staffRooms.extras.nowhere')} />}
            {isEverywhere ? (
              <Tag tone="primary" label={t('staffRooms.closures.allRooms')} />
            ) : (
              offered.map(({ id, name }) => <Tag key={id} tone="primary" label={name} />)
            )}
          </Row>
        }
        onPress={onPress}
      />
    </Menu>
  );
};

export default ExtraCard;
