import { memo } from 'react';

import Face from './Face';
import Place from './Place';
import { CELL } from './plan';

/** What a finger, a keyboard or a screen reader reaches of a stall. A change to it repaints nothing else. */
const Spot = ({ spot, look, brand, isFar, wording, ...place }) => {
  const { name, facts, ...lettering } = wording(spot, look);
  return (
    <Place
      {...CELL}
      {...place}
      place={spot}
      label={[name, brand, facts].filter(Boolean).join(', ')}
    >
      <Face {...lettering} label={spot.label} look={look} brand={brand} isFar={isFar} />
    </Place>
  );
};

export default memo(Spot);
