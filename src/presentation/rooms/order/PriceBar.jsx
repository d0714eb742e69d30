import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import BottomBar from '../../../components/layout/BottomBar';
import Row from '../../../components/layout/Row';
import Icon from '../../../components/text/Icon';
import LegalLinks from '../../../components/text/LegalLinks';
import { space } from '../../../constants/theme';
import { useViewer } from '../../../lib/home';
import ConfirmButton from '../../shared/rooms/ConfirmButton';
import OrderWarnings from '../../shared/rooms/OrderWarnings';
import Total from '../../shared/rooms/Total';
import { timesDates } from '../../shared/rooms/orderForm';
import CancelTerms from './CancelTerms';
import PriceSheet from './PriceSheet';

const PriceBar = ({ order }) => {
  const { t } = useTranslation();
  const centre = useViewer().data?.centre;
  const [detailed, setDetailed] = useState(false);
  const count = order.dates.length;
  const total = timesDates(order.price, count);
  const terms = <CancelTerms order={order} />;

  return (
    <BottomBar>
      <OrderWarnings order={order} />
      {terms}
      <View>
        <Row wrap>
          <Touchable
            aria-label={t('rooms.details.open', { amount: total.ttc_cents })}
            disabled={!order.isReady}
            onPress={() => setDetailed(true)}
          >
            <Total price={total}>
              <Icon name="chevron-up-circle" color="primary" />
            </Total>
          </Touchable>
          <ConfirmButton
            order={order}
            label={order.several ? t('rooms.dates.confirm', { count }) : t('rooms.room.confirm')}
            style={styles.button}
          />
        </Row>
        <LegalLinks centre={centre} />
      </View>
      {detailed && order.isReady && (
        <PriceSheet order={order} terms={terms} onClose={() => setDetailed(false)} />
      )}
    </BottomBar>
  );
};

const styles = StyleSheet.create({ button: { paddingHorizontal: space.md } });

export default PriceBar;
