import { View } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { colors, tones } from '../../../../constants/theme';
import { cellStyles } from './cellStyles';

const UNUSED = { color: colors.hint, tint: colors.page };

/** A time that nobody booked and nobody can: closed when `locked`, else past. A block opens on a tap. */
const IdleCell = ({ label, locked, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  const { color, tint } = (props.onPress && tones.lagoon) || (locked ? tones.neutral : UNUSED);
  return (
    <Surface style={[cellStyles.cell, cellStyles.centred, { backgroundColor: tint }]} {...props}>
      {locked && <Icon name="lock-closed" size="xs" color={color} />}
      <Text variant="caption" color={color} numberOfLines={2}>
        {label}
      </Text>
    </Surface>
  );
};

export default IdleCell;
