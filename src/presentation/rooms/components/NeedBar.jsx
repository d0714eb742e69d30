import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/buttons/IconButton';
import Touchable from '../../../components/buttons/Touchable';
import Card from '../../../components/cards/Card';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import { capitalize, formatDate } from '../../../utils/format';
import { equipmentLook } from '../../shared/rooms/equipment';
import { dotted, slotName } from '../../shared/rooms/slotWords';

/** Invites a search, then sums it up. */
const NeedBar = ({ need: { date, slot, people, equipment }, disabled, onEdit, onClear }) => {
  const { t } = useTranslation();
  const [title, detail] = onClear
    ? [
        date ? capitalize(formatDate(date, 'longDay')) : t('rooms.need.anyDate'),
        dotted(
          slot ? slotName(slot) : t('rooms.need.anySlot'),
          people && t('rooms.need.peopleCount', { count: people }),
          ...equipment.map((item) => equipmentLook(item).label),
        ),
      ]
    : [t('rooms.need.title'), t('rooms.need.hint')];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${detail}`}
        disabled={disabled}
        onPress={onEdit}
        style={styles.summary}
      >
        <IconBadge solid icon="search" size="sm" />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="hint">
            {detail}
          </Text>
        </View>
      </Touchable>
      {onClear && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('rooms.need.clear')}
          onPress={onClear}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xs,
  },
  texts: { flex: 1 },
});

export default NeedBar;
