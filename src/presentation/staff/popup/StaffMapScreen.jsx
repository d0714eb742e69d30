import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import BottomBar from '../../../components/layout/BottomBar';
import Row from '../../../components/layout/Row';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import Text from '../../../components/text/Text';
import { useStaffEvent } from '../../../lib/staffPopup';
import StallMap from '../../shared/map/StallMap';
import CopyMapSheet from './components/CopyMapSheet';
import GridSheet from './components/GridSheet';
import SpotSheet from './components/SpotSheet';
import TakenSpotSheet from './components/TakenSpotSheet';
import { suggestSpot, withVacantPlaces } from './components/vacantPlaces';

const StaffMapScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useStaffEvent(route.params.eventId, { live: true });
  const { event, spots, applications_by_spot: applications } = query.data ?? {};
  const places = useMemo(() => spots && withVacantPlaces(spots), [spots]);
  const [{ sheet, spot }, setOpened] = useState({});
  const close = () => setOpened({});

  const pick = (place) => {
    if (place.status === 'vacant') setOpened({ sheet: 'spot', spot: suggestSpot(spots, place) });
    else setOpened({ sheet: place.status === 'available' ? 'spot' : 'taken', spot: place });
  };
  const generate = { label: t('popup.grid.open'), onPress: () => setOpened({ sheet: 'grid' }) };
  const copy = {
    variant: 'secondary',
    label: t('popup.copy.open'),
    onPress: () => setOpened({ sheet: 'copy' }),
  };

  return (
    <Screen title={t('popup.map.title')} subtitle={event?.title}>
      <QueryView query={query}>
        {() =>
          spots.length === 0 ? (
            <ScrollBody>
              <EmptyState
                icon="grid-outline"
                tone="accent"
                title={t('popup.map.empty.title')}
                text={t('popup.editor.emptyText')}
                action={generate}
                alternative={copy}
              />
            </ScrollBody>
          ) : (
            <>
              <StallMap spots={places} onPick={pick} />
              <BottomBar>
                <Text variant="caption" color="secondary" align="center">
                  {t('popup.editor.hint')}
                </Text>
                {event.free_spots === event.total_spots && (
                  <Row wrap gap="sm">
                    <Button small fill variant="secondary" {...generate} />
                    <Button small fill {...copy} />
                  </Row>
                )}
              </BottomBar>
            </>
          )
        }
      </QueryView>
      {sheet === 'grid' && <GridSheet event={event} onClose={close} />}
      {sheet === 'copy' && <CopyMapSheet event={event} onClose={close} />}
      {sheet === 'spot' && <SpotSheet eventId={event.id} spot={spot} onClose={close} />}
      {sheet === 'taken' && (
        <TakenSpotSheet spot={spot} application={applications[spot.id]} onClose={close} />
      )}
    </Screen>
  );
};

export default StaffMapScreen;
