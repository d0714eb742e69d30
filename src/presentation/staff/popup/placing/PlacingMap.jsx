import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import { useAnnouncement } from '../../../../components/feedback/useAnnouncement';
import BottomBar from '../../../../components/layout/BottomBar';
import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import StallMap from '../../../shared/map/StallMap';
import BlockSheet from '../components/BlockSheet';
import ReleaseDialog from '../components/ReleaseDialog';
import UnblockDialog from '../components/UnblockDialog';
import AllocateSheet from './AllocateSheet';
import MoveDialog from './MoveDialog';
import OccupantSheet from './OccupantSheet';

/** The map with who stands where. A tap opens a spot, or during a move picks where it goes. */
const PlacingMap = ({ map }) => {
  const { t } = useTranslation();
  const { event, spots, applications_by_spot: applications, holds_by_spot: holds } = map;
  // `from` and `to` keep what staff saw when they tapped, and the server checks that it still holds.
  const [{ step, from, to, kind }, setTask] = useState({});
  const close = () => setTask({});
  const standOf = (spot) => ({
    spot,
    application: applications[spot.id],
    hold: holds[spot.id],
    note: map.block_notes[spot.id],
  });
  const stand = from && standOf(spots.find(({ id }) => id === from.spot.id) ?? from.spot);
  const isMoving = step === 'move';
  const prompt = isMoving && t('popup.move.prompt', { brand: from.application.brand_name });
  useAnnouncement(prompt);
  const modal = { eventId: event.id, onClose: close };

  return (
    <>
      <StallMap
        spots={spots}
        landmarks={map.landmarks}
        chosenId={isMoving ? from.spot.id : undefined}
        chosenLook="requested"
        brandOf={({ id }) => applications[id]?.brand_name ?? holds[id]?.client.full_name}
        canPick={({ id }) => !isMoving || (id !== from.spot.id && !holds[id])}
        onPick={(spot) =>
          setTask(
            isMoving ? { step, from, to: standOf(spot) } : { step: 'look', from: standOf(spot) },
          )
        }
      />
      <BottomBar>
        {isMoving ? (
          <Row>
            <Text variant="strong" fill>
              {prompt}
            </Text>
            <Button small variant="neutral" label={t('popup.move.stop')} onPress={close} />
          </Row>
        ) : (
          <Text variant="caption" color="secondary" align="center">
            {t('popup.placing.hint')}
          </Text>
        )}
      </BottomBar>
      {step === 'look' && (
        <OccupantSheet
          {...stand}
          isFrozen={['over', 'cancelled'].includes(event.phase)}
          onChoose={(task) => setTask({ ...task, from: stand })}
          onClose={close}
        />
      )}
      {step === 'allocate' && <AllocateSheet spot={stand.spot} onClose={close} />}
      {step === 'block' && <BlockSheet spots={[from.spot]} {...modal} />}
      {step === 'unblock' && <UnblockDialog spots={[from.spot]} {...modal} />}
      {step === 'release' && <ReleaseDialog client={from.hold.client} kind={kind} {...modal} />}
      {to && <MoveDialog from={from} to={to} onClose={close} />}
    </>
  );
};

export default PlacingMap;
