import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import Button from '../../../../components/buttons/Button';
import BottomBar from '../../../../components/layout/BottomBar';
import ReasonSheet from '../../../../components/modals/ReasonSheet';
import IconText from '../../../../components/text/IconText';
import { useAction } from '../../../../lib/core/useAction';
import { cancelBookingsHit, honourBookings } from '../../../../lib/staffClosures';

/** Cancels the `ticked` bookings and honours the `spared` ones. `scope` names the list. */
const DecisionBar = ({ ticked, spared, scope }) => {
  const { t } = useTranslation();
  // Fixed when the sheet opens: a refresh behind it must not add a booking that nobody saw.
  const [decision, setDecision] = useState(null);
  const honourLabel = t('staffRooms.hits.honour', { count: spared.length });
  const honour = useAction(() => honourBookings(spared), {
    label: honourLabel,
    done: ({ honoured }) => t('staffRooms.hits.honoured', { count: honoured }),
  });

  return (
    <>
      {ticked.length > 0 && (
        <BottomBar>
          {spared.length > 0 && (
            <IconText icon="shield-checkmark" color="success">
              {t('staffRooms.hits.spared', { count: spared.length })}
            </IconText>
          )}
          <Button
            variant="danger"
            label={t('staffRooms.hits.cancel', { count: ticked.length })}
            disabled={honour.offline}
            onPress={() => setDecision({ ticked, spared })}
          />
        </BottomBar>
      )}
      {ticked.length === 0 && spared.length > 0 && (
        <BottomBar>
          <ActionButton action={honour} label={honourLabel} />
        </BottomBar>
      )}
      {decision && (
        <ReasonSheet
          title={t('staffRooms.hits.cancel', { count: decision.ticked.length })}
          consequence={t('staffRooms.hits.consequence')}
          confirmLabel={t('staffRooms.hits.confirm')}
          // Never the closure's own reason, which is for staff alone.
          initialReason={t('staffRooms.hits.usualReason')}
          draftKey={`bookings-hit:${scope}`}
          perform={(reason, write) => cancelBookingsHit(decision, reason, write)}
          done={({ cancelled }) => t('staffRooms.hits.cancelled', { count: cancelled })}
          onClose={() => setDecision(null)}
        />
      )}
    </>
  );
};

export default DecisionBar;
