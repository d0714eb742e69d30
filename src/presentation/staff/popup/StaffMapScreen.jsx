import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/lists/QueryView';
import { useStaffEvent } from '../../../lib/staffPopup';
import MapEditor from './editor/MapEditor';
import PlacingMap from './placing/PlacingMap';

const VIEWS = ['exhibitors', 'layout'];

const StaffMapScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useStaffEvent(route.params.eventId, { live: true });
  const [chosen, setChosen] = useState(null);
  const event = query.data?.event;
  const hasSpots = event?.total_spots > 0;
  if (event && !chosen) setChosen(hasSpots && event.phase !== 'draft' ? 'exhibitors' : 'layout');

  return (
    <Screen
      title={t('popup.map.title')}
      subtitle={event?.title}
      toolbar={
        hasSpots && (
          <SegmentedTabs
            options={VIEWS.map((value) => ({ value, label: t(`popup.map.views.${value}`) }))}
            value={chosen}
            onChange={setChosen}
          />
        )
      }
    >
      <QueryView query={query}>
        {(map) =>
          hasSpots && chosen === 'exhibitors' ? <PlacingMap map={map} /> : <MapEditor map={map} />
        }
      </QueryView>
    </Screen>
  );
};

export default StaffMapScreen;
