import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { releaseSpot } from '../../../lib/popup';
import ActionDialog from '../../shared/popup/ActionDialog';
import { formatSpot, formatSpotPrices } from '../../shared/popup/wording';

/** The spot that has come to the client from the waiting list. */
const OfferPanel = ({ event, spot, hold, onApply }) => {
  const { t } = useTranslation();
  const [isDeclining, setDeclining] = useState(false);
  const until = t('popup.offer.until', { at: hold.held_until });
  useAnnouncement(until);
  return (
    <>
      <Stack gap="xxs">
        <Text variant="label" color="accent">
          {until}
        </Text>
        <Text variant="cardTitle">{formatSpot(spot)}</Text>
        <Text variant="caption" color="secondary">
          {formatSpotPrices(spot)}
        </Text>
      </Stack>
      <Row gap="sm" align="stretch">
        <Button
          variant="neutral"
          label={t('popup.decline.open')}
          onPress={() => setDeclining(true)}
        />
        <Button fill label={t('popup.hold.apply')} onPress={onApply} />
      </Row>
      {isDeclining && (
        <ActionDialog
          icon="close-circle-outline"
          words="popup.decline"
          values={spot}
          perform={(write) => releaseSpot(event.id, write)}
          onClose={() => setDeclining(false)}
        />
      )}
    </>
  );
};

export default OfferPanel;
