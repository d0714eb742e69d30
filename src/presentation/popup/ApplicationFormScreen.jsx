import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryView from '../../components/lists/QueryView';
import { phoneTimeOf, useEventMap } from '../../lib/popup';
import ApplicationForm from './components/ApplicationForm';
import HoldClock from './components/HoldClock';

const ApplicationFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { eventId, spotId } = route.params;
  const map = useEventMap(eventId, { live: false });
  const hold = map.data?.hold;
  const holdEndsAt = hold?.spot_id === spotId ? phoneTimeOf(hold.held_until, map) : null;

  return (
    <Screen
      title={t('popup.form.title')}
      action={holdEndsAt !== null && <HoldClock endsAt={holdEndsAt} />}
    >
      <QueryView query={map}>
        {(data) => <ApplicationForm map={data} spotId={spotId} holdEndsAt={holdEndsAt} />}
      </QueryView>
    </Screen>
  );
};

export default ApplicationFormScreen;
