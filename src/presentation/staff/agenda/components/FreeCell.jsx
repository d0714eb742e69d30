import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { colors, size } from '../../../../constants/theme';
import { cellStyles } from './cellStyles';

/** An empty half-day, which a tap books or, outside the booking window, blocks. */
const FreeCell = ({ name, canBook, label, onPress }) => {
  const { t } = useTranslation();
  const verb = t(canBook ? 'staffRooms.agenda.book' : 'staffRooms.blocks.add');
  return (
    <Touchable
      aria-label={`${verb} ${name}`}
      onPress={onPress}
      style={[cellStyles.cell, cellStyles.centred, styles.free]}
    >
      <Icon name={canBook ? 'add' : 'lock-open-outline'} size="sm" color="primary" />
      <Text variant={label ? 'pill' : 'label'} color="primary">
        {label || verb}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  free: { borderWidth: size.border, borderStyle: 'dashed', borderColor: colors.primarySoft },
});

export default FreeCell;
