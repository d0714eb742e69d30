import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Chip from '../../../components/inputs/Chip';
import BottomBar from '../../../components/layout/BottomBar';
import { AppError } from '../../../lib/core/errors';
import { useAlternatives } from '../../../lib/rooms';
import { capitalize, formatDate } from '../../../utils/format';
import Shelf from '../../shared/rooms/Shelf';
import RoomChip from './RoomChip';

const SLOT_TAKEN = new AppError('slot_taken');

/** Takes the price bar's place when the chosen slot has gone. A tap chooses another. */
const AlternativesBar = ({ order: { roomId, day, slot, people, chooseDate } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const need = { roomId, date: day.date, slot, ...(people && { people }) };
  const { data, isFetching, refetch } = useAlternatives(need);

  return (
    <BottomBar>
      <ErrorNotice error={SLOT_TAKEN} />
      {!data && (
        <Button
          variant="link"
          label={t('rooms.alternatives.find')}
          busy={isFetching}
          onPress={refetch}
        />
      )}
      {data?.rooms.length > 0 && (
        <Shelf title={t('rooms.alternatives.rooms')}>
          {data.rooms.map((other) => (
            <RoomChip
              key={other.id}
              room={other}
              slot={slot}
              onPress={() => navigation.replace('Room', { ...need, roomId: other.id })}
            />
          ))}
        </Shelf>
      )}
      {data?.dates.length > 0 && (
        <Shelf title={t('rooms.alternatives.dates')}>
          {data.dates.map((other) => (
            <Chip
              key={other}
              role="button"
              label={capitalize(formatDate(other, 'shortDay'))}
              onPress={() => chooseDate(other)}
            />
          ))}
        </Shelf>
      )}
    </BottomBar>
  );
};

export default AlternativesBar;
