import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import { formatShortPrice, formatSize } from '../popup/wording';
import Drawing from './Drawing';
import Stall from './Stall';
import VacantPlace from './VacantPlace';
import { SKETCH_RESOLUTION } from './camera';
import { CELL } from './plan';

const letteringOf = (spot, look, resolution) =>
  resolution > SKETCH_RESOLUTION
    ? { label: spot.label, size: formatSize(spot), price: formatShortPrice(spot.price_cents) }
    : { label: look === 'available' ? spot.label : undefined };

/** One place on the map, with a drawing of its own so that a change repaints nothing else. */
const Spot = ({ spot, look, x, y, resolution, disabled, onPick }) => {
  const { t } = useTranslation();
  const isVacant = look === 'vacant';
  const Surface = onPick ? Touchable : View;
  const behaviour = onPick
    ? { disabled, onPress: () => onPick(spot) }
    : { accessible: true, role: 'img' };
  const description = isVacant
    ? t('popup.editor.addAt', { row: spot.row, col: spot.col })
    : t('popup.map.spot', {
        label: spot.label,
        state: t(`popup.looks.${look}`),
        size: formatSize(spot),
        price: spot.price_cents,
      });

  return (
    <Surface aria-label={description} style={[styles.spot, { left: x, top: y }]} {...behaviour}>
      <Drawing {...CELL} resolution={resolution}>
        {isVacant ? (
          <VacantPlace />
        ) : (
          <Stall look={look} {...letteringOf(spot, look, resolution)} />
        )}
      </Drawing>
    </Surface>
  );
};

const styles = StyleSheet.create({ spot: { position: 'absolute', ...CELL } });

export default memo(Spot);
