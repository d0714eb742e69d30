import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Row from '../../../components/layout/Row';
import Tag from '../../../components/pills/Tag';
import Text from '../../../components/text/Text';
import { formatMoney } from '../../../utils/format';
import { equipmentLook } from '../../shared/rooms/equipment';

const PRICES = ['half_day_price', 'day_price'];

/** A room's equipment and its two prices. */
const RoomFacts = ({ room }) => {
  const { t } = useTranslation();
  return (
    <>
      {room.equipment.length > 0 && (
        <Row wrap gap="xs">
          {room.equipment.map((item) => (
            <Tag key={item} {...equipmentLook(item)} />
          ))}
        </Row>
      )}
      <Row wrap align="flex-start">
        {PRICES.map((name) => (
          <View key={name} style={styles.price}>
            <Text variant="pill" color="secondary">
              {t(`rooms.prices.${name}`)}
            </Text>
            <Row gap="xs" align="baseline">
              <Text variant="section" color="primary">
                {formatMoney(room[name].ht_cents)}
              </Text>
              <Text variant="caption" color="primary">
                {t('rooms.prices.ht')}
              </Text>
            </Row>
            <Text variant="caption" color="hint">
              {t('common.price.ttc', { amount: room[name].ttc_cents })}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ price: { flexGrow: 1, minWidth: '45%' } });

export default RoomFacts;
