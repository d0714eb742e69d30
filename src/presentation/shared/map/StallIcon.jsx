import { Platform } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import Stalls from './Stalls';
import { fitted } from './lettering';
import { lookNamed } from './looks';
import { CELL } from './plan';

// A browser would draw it in a serif; phones use the system font.
const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' });

/** A stall outside the map, beside the spot that a card is about. `level` gives it a price's awning. */
const StallIcon = ({ height, look, level, label }) => {
  const { paint, ink } = lookNamed(look);
  return (
    <Svg
      aria-hidden
      width={Math.round((height * CELL.width) / CELL.height)}
      height={height}
      viewBox={`0 0 ${CELL.width} ${CELL.height}`}
    >
      <Stalls {...paint} {...level} />
      <Text
        x={CELL.width / 2}
        y={57}
        textAnchor="middle"
        fontFamily={FONT}
        fontWeight="800"
        fill={ink}
        {...fitted(label, 28)}
      >
        {label}
      </Text>
    </Svg>
  );
};

export default StallIcon;
