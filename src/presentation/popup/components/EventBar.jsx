import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Notice from '../../../components/feedback/Notice';
import BottomBar from '../../../components/layout/BottomBar';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import ApplicationPill from '../../shared/popup/ApplicationPill';
import { formatSpot } from '../../shared/popup/wording';
import HoldPanel from './HoldPanel';
import PickPrompt from './PickPrompt';

/** Under the map: where the client stands in this event, and the next step. */
const EventBar = ({ map, spot, holding, onList }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, hold, application, lapsedHold } = map.data;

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
          onPress={() => navigation.navigate('Applications', undefined, { pop: true })}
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
          title={t(`popup.phases.${event.phase}`)}
          text={t('errors.event_closed')}
        />
      </BottomBar>
    );
  }

  // After a lost reply, the next refresh shows that the server did what was asked.
  const wasDone = holding.input?.id === hold?.spot_id;
  return (
    <BottomBar>
      <ErrorNotice error={wasDone ? null : holding.error} />
      {spot ? (
        <HoldPanel map={map} spot={spot} holding={holding} />
      ) : (
        <PickPrompt event={event} lapsedHold={lapsedHold} onList={onList} />
      )}
    </BottomBar>
  );
};

export default EventBar;
