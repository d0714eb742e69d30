import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Touchable from '../../../components/buttons/Touchable';
import BottomBar from '../../../components/layout/BottomBar';
import Icon from '../../../components/text/Icon';
import CancelTerms from './CancelTerms';
import ConfirmRow from './ConfirmRow';
import PriceSheet from './PriceSheet';
import Total from './Total';

const PriceBar = ({ offer, book }) => {
  const { t } = useTranslation();
  const [detailed, setDetailed] = useState(false);
  const { room, date, slot, price, cancelUntil } = offer;

  return (
    <BottomBar>
      <CancelTerms until={cancelUntil} />
      <ConfirmRow
        book={book}
        order={{ roomId: room.id, dates: [date], slot, price }}
        label={t('rooms.room.confirm')}
      >
        <Touchable
          aria-label={t('rooms.details.open', { amount: price.ttc_cents })}
          onPress={() => setDetailed(true)}
        >
          <Total price={price}>
            <Icon name="chevron-up-circle" color="primary" />
          </Total>
        </Touchable>
      </ConfirmRow>
      {detailed && <PriceSheet offer={offer} onClose={() => setDetailed(false)} />}
    </BottomBar>
  );
};

export default PriceBar;
