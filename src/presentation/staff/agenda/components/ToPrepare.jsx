import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Columns from '../../../../components/layout/Columns';
import { useIsWide } from '../../../../components/layout/useIsWide';
import { addDays } from '../../../../utils/time';
import { describeExtras, dotted, slotName } from '../../../shared/rooms/slotWords';

/** The extras and notes of today and tomorrow, while the board shows either day. */
const ToPrepare = ({ board, today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shown = useIsWide() ? Object.keys(board.week) : [board.date];
  const dates = [...new Set(board.to_prepare.map(({ date }) => date))];
  if (dates.length === 0 || ![today, addDays(today, 1)].some((date) => shown.includes(date)))
    return null;

  return (
    <Columns>
      {dates.map((date) => (
        <Menu
          key={date}
          title={t(
            date === today ? 'staffRooms.agenda.prepareToday' : 'staffRooms.agenda.prepareTomorrow',
          )}
        >
          {board.to_prepare
            .filter((booking) => booking.date === date)
            .map(({ id, slot, room_name: room, client, note, ...booking }) => (
              <MenuRow
                key={id}
                icon={booking.extras.length > 0 ? 'cafe-outline' : 'create-outline'}
                tone="warning"
                label={dotted(room, slotName(slot))}
                detail={[dotted(client?.full_name, describeExtras(booking)), note]
                  .filter(Boolean)
                  .join('\n')}
                onPress={() => navigation.navigate('Booking', { bookingId: id })}
              />
            ))}
        </Menu>
      ))}
    </Columns>
  );
};

export default ToPrepare;
