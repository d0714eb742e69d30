import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Chip from '../../../../components/inputs/Chip';
import Divider from '../../../../components/layout/Divider';
import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import { colors, size, space } from '../../../../constants/theme';
import { capitalize, formatDate } from '../../../../utils/format';
import { inReunion } from '../../../../utils/time';
import { kindOf } from '../../../shared/invoices/invoiceKinds';
import BarChart from '../charts/BarChart';
import Meter from '../charts/Meter';
import { shareOf, sum } from '../charts/scale';
import { formatShare } from '../charts/wording';
import FigureCard from './FigureCard';
import Folded from './Folded';

const PERIODS = ['year', 'month'];
const WEEK = [0, 1, 2, 3, 4, 5, 6];

const loadOf = (rooms, days = WEEK) => {
  const total = (field) => sum(rooms.flatMap((room) => days.map((day) => room[field][day])));
  const [booked, open] = [total('booked'), total('open')];
  const share = shareOf(booked, open);
  return { booked, open, share, rate: formatShare(share) };
};

const OccupancyCard = ({ occupancy, today }) => {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(PERIODS[0]);
  const [roomId, setRoomId] = useState(null);
  const rooms = [...occupancy[period]].sort((a, b) => loadOf([b]).share - loadOf([a]).share);
  const picked = rooms.find(({ id }) => id === roomId);
  const describe = (name, load) => `${name}, ${t('accounting.occupancy.load', load)}`;

  const columns = WEEK.map((day) => {
    const date = inReunion(today).isoWeekday(day + 1);
    const load = loadOf(picked ? [picked] : rooms, [day]);
    return {
      name: capitalize(formatDate(date, 'shortWeekday')),
      description: describe(capitalize(formatDate(date, 'weekday')), load),
      values: [100 * load.share],
    };
  });

  const roomRow = (room) => {
    const load = loadOf([room]);
    return (
      <Touchable
        key={room.id}
        role="radio"
        aria-checked={room === picked}
        aria-label={describe(room.name, load)}
        onPress={() => setRoomId(room === picked ? null : room.id)}
        style={styles.room}
      >
        <Meter
          label={room.name}
          value={load.rate}
          share={load.share}
          color={picked && room !== picked ? colors.primarySoft : colors.primary}
        />
      </Touchable>
    );
  };

  return (
    <FigureCard
      look={kindOf({ kind: 'room' }).look}
      title={t('accounting.occupancy.title')}
      summary={t('accounting.occupancy.load', loadOf(rooms))}
      isEmpty={loadOf(occupancy.year).booked === 0}
      emptyText={t('accounting.occupancy.empty')}
    >
      <Row wrap gap="sm" role="radiogroup">
        {PERIODS.map((name) => (
          <Chip
            key={name}
            label={t(`accounting.periods.${name}`)}
            selected={name === period}
            onPress={() => setPeriod(name)}
          />
        ))}
      </Row>
      <View>
        <Folded>{rooms.map(roomRow)}</Folded>
      </View>
      <Divider />
      <Text variant="label" aria-live="polite">
        {t('accounting.occupancy.byWeekday', {
          rooms: picked?.name ?? t('accounting.occupancy.allRooms'),
        })}
      </Text>
      <BarChart
        columns={columns}
        fills={[colors.primary]}
        formatTick={(percent) => formatShare(percent / 100)}
      />
    </FigureCard>
  );
};

const styles = StyleSheet.create({
  room: { minHeight: size.touch, justifyContent: 'center', paddingVertical: space.xs },
});

export default OccupancyCard;
