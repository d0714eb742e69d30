import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO } from '../../constants/logo';
import { colors, size as sizes } from '../../constants/theme';

const Logo = ({ size = 'md', color = 'inverse' }) => (
  <Svg
    aria-hidden
    width={sizes.iconBadge[size]}
    height={sizes.iconBadge[size]}
    viewBox={LOGO.viewBox}
  >
    <Circle {...LOGO.sun} fill={colors.sun} />
    <Path d={LOGO.solid} fill={colors[color]} />
    <Path
      d={LOGO.lines}
      fill="none"
      stroke={colors[color]}
      strokeWidth={LOGO.lineWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default Logo;
