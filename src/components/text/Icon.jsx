import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, size as sizes } from '../../constants/theme';

/** Always decoration: the control or text beside it carries the label. */
const Icon = ({ name, size = 'md', color = 'secondary' }) => (
  <Ionicons aria-hidden name={name} size={sizes.icon[size]} color={colors[color] ?? color} />
);

export default Icon;
