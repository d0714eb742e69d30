import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryView from '../../components/lists/QueryView';
import { phoneTimeOf, useEventMap } from '../../lib/popup';
import ApplicationForm from './components/ApplicationForm';
import HoldClock from './components/HoldClock';

const ApplicationFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { eventId, spotId } = route.params;
  // Staff or another phone can end the hold, and another client can then take the spot.
  const map = useEventMap(eventId, { live: true });
  const held = map.data?.hold;
  const hold = held?.spot_id === spotId && { ...held, endsAt: phoneTimeOf(held.held_until, map) };

  return (
    <Screen
      title={t('popup.form.title')}
      action={hold && !hold.is_offer && <HoldClock endsAt={hold.endsAt} />}
    >
      <QueryView query={map}>
        {(data) => <ApplicationForm map={data} spotId={spotId} hold={hold} />}
      </QueryView>
    </Screen>
  );
};

export default ApplicationFormScreen;
