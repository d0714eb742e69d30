import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { size, space } from '../../../constants/theme';
import { slotPrice, SLOTS } from '../../../lib/rooms';
import { capitalize, formatDate } from '../../../utils/format';
import SlotChip from './SlotChip';

const SlotPicker = ({ room, day, selected, onSelect, onRepeat }) => {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap="xs" style={styles.header}>
        <Text variant="cardTitle" role="heading" fill>
          {capitalize(formatDate(day.date, 'longDay'))}
        </Text>
        {onRepeat && (
          <Button
            variant="link"
            icon="repeat"
            label={t('rooms.weekly.open')}
            aria-label={t('rooms.weekly.title')}
            onPress={onRepeat}
            style={styles.repeat}
          />
        )}
      </Row>
      <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={t('rooms.slot')}>
        {SLOTS.map((slot) => (
          <SlotChip
            key={slot}
            slot={slot}
            state={day.slots[slot]}
            price={slotPrice(room, slot)}
            selected={slot === selected}
            onPress={() => onSelect(slot)}
          />
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: size.touch },
  repeat: { paddingHorizontal: space.xs },
});

export default SlotPicker;
