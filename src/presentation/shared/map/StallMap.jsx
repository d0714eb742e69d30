import { selectionAsync } from 'expo-haptics';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '../../../components/layout/useIsWide';
import Ground from './Ground';
import Legend from './Legend';
import Sign from './Sign';
import Spot from './Spot';
import Viewport from './Viewport';
import { ZOOM_TO_READ } from './camera';
import { spotWording } from './lettering';
import { joinSigns, layOut } from './plan';
import { priceLevels } from './priceLevels';

// The most of the plan that a phone shows when it opens.
const FIRST_VIEW = { width: 720, height: 1000 };

// A new function on each render would redraw every spot.
const useStableCallback = (callback) => {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((value) => latest.current(value), []);
};

/**
 * The market, for clients and staff alike. The map follows the spot `chosenId` and paints it as
 * `chosenLook`. With `onPick`, the spots that pass `canPick` can be tapped, and with `onPickMark`
 * the landmarks. `brandOf(spot)` gives a name to write on a stall.
 */
const StallMap = ({
  spots,
  landmarks,
  chosenId,
  chosenLook,
  selectedIds = [],
  brandOf,
  canPick = () => true,
  onPick,
  onPickMark,
}) => {
  const { t } = useTranslation();
  const viewport = useRef(null);
  const plan = useMemo(() => layOut(spots, landmarks), [spots, landmarks]);
  const levels = useMemo(() => priceLevels(spots), [spots]);
  const wording = useMemo(() => spotWording(t), [t]);

  const pick = useStableCallback((place) => {
    if (viewport.current.wasJustDragged()) return;
    selectionAsync();
    (place.kind ? onPickMark : onPick)(place);
  });
  const lookOf = ({ id, status }) => {
    if (id === chosenId) return chosenLook;
    if (!onPick && status === 'available') return 'unsold';
    return selectedIds.includes(id) ? 'selected' : status;
  };
  const reading = !useIsWide() && brandOf ? 'brands' : 'prices';
  const followed = plan.cells.find(({ place }) => place.id === chosenId);
  const [start] = useState(
    followed ?? plan.cells.find(({ place }) => canPick(place)) ?? plan.cells[0],
  );

  return (
    <Viewport
      ref={viewport}
      plan={plan}
      readableZoom={ZOOM_TO_READ[onPick ? reading : 'places']}
      followed={followed}
      start={start}
      legend={
        <Legend levels={levels} looks={[...new Set(['held', 'allocated', ...spots.map(lookOf)])]} />
      }
    >
      <Ground plan={plan} levels={levels} />
      {plan.cells.map(({ place, x, y }) => (
        <Spot
          key={place.id}
          spot={place}
          x={x}
          y={y}
          look={lookOf(place)}
          brand={brandOf?.(place)}
          isFar={
            Math.abs(x - start.x) > FIRST_VIEW.width || Math.abs(y - start.y) > FIRST_VIEW.height
          }
          wording={wording}
          disabled={!canPick(place)}
          onPick={onPick && pick}
        />
      ))}
      {(onPickMark ? plan.signs : joinSigns(plan.signs)).map((sign) => (
        <Sign key={`${sign.place.row}:${sign.place.col}`} {...sign} onPick={onPickMark && pick} />
      ))}
    </Viewport>
  );
};

export default StallMap;
