import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import QueryView from '../../components/lists/QueryView';
import { useAction } from '../../lib/core/useAction';
import { holdSpot, releaseSpot, useEventMap } from '../../lib/popup';
import StallMap from '../shared/map/StallMap';
import { formatEventDates } from '../shared/popup/wording';
import AboutEventSheet from './components/AboutEventSheet';
import EventBar from './components/EventBar';
import EventBrief from './components/EventBrief';
import FreeSpotsSheet from './components/FreeSpotsSheet';

const EventScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const map = useEventMap(eventId, { live: true });
  const holding = useAction(
    (spot, write) => (spot ? holdSpot(eventId, spot, write) : releaseSpot(eventId, write)),
    { quiet: true },
  );
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const { event, spots, landmarks, hold, application } = map.data ?? {};
  // A tapped spot shows as the client's at once, and goes back if the server says no.
  const chosenId = (holding.busy && holding.input?.id) || hold?.spot_id || application?.spot.id;
  const mayHold = event?.phase === 'open' && !application && !holding.offline;
  const canPick = (spot) => mayHold && (spot.status === 'available' || spot.id === chosenId);

  return (
    <Screen
      title={event?.title ?? t('popup.map.title')}
      subtitle={event && formatEventDates(event)}
    >
      <QueryView query={map}>
        {() =>
          spots.length === 0 ? (
            <EmptyState
              icon="map-outline"
              tone="accent"
              title={t('popup.map.empty.title')}
              text={t('popup.map.empty.text')}
              action={{
                label: t('popup.events.browse'),
                onPress: () => navigation.popTo('Events'),
              }}
            />
          ) : (
            <>
              <EventBrief event={event} onPress={() => setSheet('about')} />
              <StallMap
                spots={spots}
                landmarks={landmarks}
                chosenId={chosenId}
                chosenLook="mine"
                canPick={canPick}
                onPick={holding.run}
              />
              <EventBar
                map={map}
                spot={spots.find(({ id }) => id === chosenId)}
                holding={holding}
                onList={() => setSheet('list')}
              />
            </>
          )
        }
      </QueryView>
      {sheet === 'about' && <AboutEventSheet event={event} onClose={closeSheet} />}
      {sheet === 'list' && (
        <FreeSpotsSheet map={map} canPick={canPick} onPick={holding.run} onClose={closeSheet} />
      )}
    </Screen>
  );
};

export default EventScreen;
