import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import EmptyState from '../../../../components/feedback/EmptyState';
import BottomBar from '../../../../components/layout/BottomBar';
import Row from '../../../../components/layout/Row';
import ScrollBody from '../../../../components/layout/ScrollBody';
import Text from '../../../../components/text/Text';
import StallMap from '../../../shared/map/StallMap';
import CopyMapSheet from './CopyMapSheet';
import GridSheet from './GridSheet';
import PlaceSheet from './PlaceSheet';
import SelectionBar from './SelectionBar';
import SpotSheet from './SpotSheet';
import { editorMarks, suggestSpot } from './vacantPlaces';

const isEditable = ({ status }) => ['available', 'blocked'].includes(status);

/** Draws the map: spots are selected, then changed together, and vacant places take new things. */
const MapEditor = ({ map: { event, spots, landmarks } }) => {
  const { t } = useTranslation();
  const marks = useMemo(() => editorMarks(spots, landmarks, t), [spots, landmarks, t]);
  const [selected, setSelected] = useState([]);
  const [{ sheet, place }, setOpened] = useState({});
  const selectedIds = selected.map(({ id }) => id);
  const close = () => setOpened({});

  const toggle = (group) => {
    const others = selected.filter(({ id }) => !group.some((spot) => spot.id === id));
    setSelected(group.every(({ id }) => selectedIds.includes(id)) ? others : [...others, ...group]);
  };
  const pickMark = (mark) =>
    mark.kind === 'row'
      ? toggle(spots.filter((spot) => spot.row === mark.row && isEditable(spot)))
      : setOpened({ sheet: 'place', place: mark });

  const generate = { label: t('popup.grid.open'), onPress: () => setOpened({ sheet: 'grid' }) };
  const copy = {
    variant: 'secondary',
    label: t('popup.copy.open'),
    onPress: () => setOpened({ sheet: 'copy' }),
  };

  return (
    <>
      {spots.length === 0 ? (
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
        <StallMap
          spots={spots}
          landmarks={marks}
          selectedIds={selectedIds}
          canPick={(spot) => isEditable(spot) || selectedIds.includes(spot.id)}
          onPick={(spot) => toggle([spot])}
          onPickMark={pickMark}
        />
      )}
      {selected.length > 0 && (
        <SelectionBar
          eventId={event.id}
          spots={selected.map((was) => spots.find(({ id }) => id === was.id) ?? was)}
          onClear={() => setSelected([])}
        />
      )}
      {selected.length === 0 && spots.length > 0 && (
        <BottomBar>
          <Text variant="caption" color="secondary" align="center">
            {t('popup.editor.hint')}
          </Text>
          {spots.every(isEditable) && (
            <Row wrap gap="sm">
              <Button small fill variant="secondary" {...generate} />
              <Button small fill {...copy} />
            </Row>
          )}
        </BottomBar>
      )}
      {sheet === 'grid' && <GridSheet event={event} onClose={close} />}
      {sheet === 'copy' && <CopyMapSheet event={event} onClose={close} />}
      {sheet === 'spot' && <SpotSheet eventId={event.id} spot={place} onClose={close} />}
      {sheet === 'place' && (
        <PlaceSheet
          eventId={event.id}
          place={place}
          onAddSpot={() => setOpened({ sheet: 'spot', place: suggestSpot(spots, place) })}
          onClose={close}
        />
      )}
    </>
  );
};

export default MapEditor;
