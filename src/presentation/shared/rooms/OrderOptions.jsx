import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/inputs/Chip';
import Row from '../../../components/layout/Row';

/** What an order can add to its slot: other dates when it `canRepeat`, and extras. */
const OrderOptions = ({ order, canRepeat }) => {
  const { t } = useTranslation();
  const count = order.extras.length;
  const hasExtras = order.calendar.extras.length > 0;
  return (
    <Row wrap gap="sm">
      {canRepeat && (
        <View style={styles.option}>
          <Chip
            role="checkbox"
            icon={order.several ? 'checkmark' : 'copy-outline'}
            label={t('rooms.dates.several')}
            selected={order.several}
            onPress={order.toggleSeveral}
          />
        </View>
      )}
      <View style={styles.option}>
        <Chip
          role="button"
          icon={hasExtras ? 'cafe-outline' : 'create-outline'}
          label={hasExtras ? t('rooms.extras.open', { count }) : t('rooms.extras.noteOnly')}
          selected={count > 0 || Boolean(order.options.note)}
          disabled={order.isSent}
          onPress={() => order.setEditingExtras(true)}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({ option: { flexGrow: 1, maxWidth: '100%' } });

export default OrderOptions;
