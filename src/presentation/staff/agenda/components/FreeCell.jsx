import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { colors, size } from '../../../../constants/theme';
import { cellStyles } from './cellStyles';

const FreeCell = ({ name, onPress }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${t('staffRooms.agenda.book')} ${name}`}
      onPress={onPress}
      style={[cellStyles.cell, cellStyles.centred, styles.free]}
    >
      <Icon name="add" size="sm" color="primary" />
      <Text variant="label" color="primary">
        {t('staffRooms.agenda.book')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  free: { borderWidth: size.border, borderStyle: 'dashed', borderColor: colors.primarySoft },
});

export default FreeCell;
