import { View } from 'react-native';

import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { colors } from '../../../../constants/theme';
import { cellStyles } from './cellStyles';

/** A time that nobody booked and nobody can: closed when `locked`, else outside the booking window. */
const IdleCell = ({ label, locked }) => (
  <View
    style={[
      cellStyles.cell,
      cellStyles.centred,
      { backgroundColor: locked ? colors.line : colors.page },
    ]}
  >
    {locked && <Icon name="lock-closed" size="xs" color="hint" />}
    <Text variant="caption" color="hint" numberOfLines={2}>
      {label}
    </Text>
  </View>
);

export default IdleCell;
