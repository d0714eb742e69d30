import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { SLOT_HOURS } from '../../../../constants/terms';
import { space } from '../../../../constants/theme';
import { HALVES } from '../../../../lib/rooms';
import { capitalize, formatDate } from '../../../../utils/format';
import RoomLine from './RoomLine';
import { describeLoad } from './describeLoad';

/** Rooms down the page, morning and afternoon across. */
const DayBoard = ({ board: day, onTap }) => {
  const { t } = useTranslation();
  const { date } = day;
  const unpaid = day.rooms
    .flatMap((room) => room.bookings)
    .filter(({ invoice }) => invoice.status !== 'paid').length;

  return (
    <Stack>
      <Row wrap gap="sm" justify="space-between">
        <Stack gap="xxs">
          <Text variant="section" role="heading">
            {capitalize(formatDate(date, 'longDay'))}
          </Text>
          <Text variant="caption" color="secondary">
            {describeLoad(t, day.week[date])}
          </Text>
        </Stack>
        {unpaid > 0 && (
          <StatusPill
            tone="warning"
            label={t('common.badges.unpaid_invoices', { count: unpaid })}
          />
        )}
      </Row>
      <Card style={styles.board}>
        <Row gap="sm">
          {HALVES.map((half) => (
            <Stack key={half} fill align="center" style={styles.heading}>
              <Text variant="overline" color="secondary">
                {t(`common.slots.${half}`)}
              </Text>
              <Text variant="caption" color="hint">
                {SLOT_HOURS[half]}
              </Text>
            </Stack>
          ))}
        </Row>
        {day.rooms.map((room) => (
          <RoomLine key={room.id} room={room} onTap={onTap} />
        ))}
      </Card>
      {!day.in_window && day.rooms.some((room) => room.idle_slots.length > 0) && (
        <IconText icon="information-circle-outline" color="hint">
          {t('staffRooms.agenda.outOfWindow')}
        </IconText>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ board: { padding: space.md }, heading: { gap: 0 } });

export default DayBoard;
