import { Platform } from 'react-native';
import { Text } from 'react-native-svg';

import { CELL } from './plan';

const LINE_WIDTH = 60;
const EMS_PER_CHARACTER = 0.6;
// A browser would draw it in a serif; phones use the system font.
const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' });

/** A line centred on a stall, made smaller if it would not fit. */
const Lettering = ({ text, y, size, weight, color }) => (
  <Text
    x={CELL.width / 2}
    y={y}
    textAnchor="middle"
    fontFamily={FONT}
    fontSize={Math.min(size, LINE_WIDTH / EMS_PER_CHARACTER / text.length)}
    fontWeight={weight}
    fill={color}
  >
    {text}
  </Text>
);

export default Lettering;
