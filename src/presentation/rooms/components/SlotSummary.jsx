import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { radius, size } from '../../../constants/theme';
import { useViewer } from '../../../lib/home';
import { capitalize, formatDate } from '../../../utils/format';
import { inReunion } from '../../../utils/time';
import RoomPhoto from '../../shared/rooms/RoomPhoto';
import { slotWithHours } from '../../shared/rooms/slotWords';

/** When and where, beside the room's photo. Children go under the text. */
const SlotSummary = ({ room, dates, slot, trailing, children }) => {
  const { t } = useTranslation();
  const [from] = dates;
  const isThisYear = inReunion(from).isSame(inReunion(useViewer().data?.today), 'year');
  return (
    <Row>
      <RoomPhoto room={room} style={styles.photo} />
      <Stack gap="xxs" fill align="flex-start">
        <Text variant="cardTitle">
          {dates.length > 1
            ? t('rooms.dates.count', { count: dates.length })
            : capitalize(formatDate(from, isThisYear ? 'longDay' : 'longDate'))}
        </Text>
        {dates.length > 1 && (
          <Text variant="label">{t('rooms.calendar.range', { from, until: dates.at(-1) })}</Text>
        )}
        <Text variant="label" color="secondary" numberOfLines={2}>
          {room.name}
        </Text>
        <Text variant="caption" color="hint">
          {slot ? slotWithHours(slot) : t('rooms.series.varied')}
        </Text>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  photo: { width: '24%', maxWidth: size.iconBadge.xl, aspectRatio: 1, borderRadius: radius.md },
});

export default SlotSummary;
