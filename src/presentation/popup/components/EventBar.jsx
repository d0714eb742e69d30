import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Notice from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import BottomBar from '../../../components/layout/BottomBar';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { wordFor } from '../../../utils/codes';
import ApplicationPill from '../../shared/popup/ApplicationPill';
import { formatSpot } from '../../shared/popup/wording';
import HoldPanel from './HoldPanel';
import OfferPanel from './OfferPanel';
import PickPrompt from './PickPrompt';
import WaitingPanel from './WaitingPanel';

/** Under the map: where the client stands in this event, and the next step. */
const EventBar = ({ map, spot, holding, onList }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, hold, application, lapsedHold, waiting_place: place } = map.data;
  const lapse = !spot && !place && lapsedHold && t('popup.hold.lapsed', lapsedHold);
  useAnnouncement(lapse);

  if (application) {
    return (
      <BottomBar>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="cardTitle">{formatSpot(application.spot)}</Text>
          <ApplicationPill application={application} />
        </Row>
        <Button
          small
          variant="secondary"
          label={t('popup.applications.see')}
          onPress={() => navigation.navigate('Application', { applicationId: application.id })}
        />
      </BottomBar>
    );
  }
  if (event.phase !== 'open') {
    return (
      <BottomBar>
        <Notice
          tone="neutral"
          icon="lock-closed"
          title={wordFor('popup.phases', event.phase)}
          text={t('errors.event_closed')}
        />
      </BottomBar>
    );
  }

  const applyFor = (wanted) => () =>
    navigation.navigate('ApplicationForm', { eventId: event.id, spotId: wanted.id });
  // After a lost reply, the next refresh shows that the server did what was asked.
  const error = holding.input?.id === hold?.spot_id ? null : holding.error;

  const nextStep = () => {
    if (hold?.is_offer) {
      return <OfferPanel event={event} spot={spot} hold={hold} onApply={applyFor(spot)} />;
    }
    if (spot) return <HoldPanel map={map} spot={spot} holding={holding} onApply={applyFor(spot)} />;
    if (place || event.free_spots === 0) return <WaitingPanel event={event} place={place} />;
    if (error?.code === 'hold_limit') {
      return (
        <Button label={t('popup.hold.applyFor', holding.input)} onPress={applyFor(holding.input)} />
      );
    }
    return <PickPrompt event={event} onList={onList} />;
  };

  return (
    <BottomBar>
      <ErrorNotice error={error} />
      {Boolean(lapse) && !error && <Notice tone="warning" icon="time" title={lapse} />}
      {nextStep()}
    </BottomBar>
  );
};

export default EventBar;
