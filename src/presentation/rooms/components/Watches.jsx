import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import StatusPill from '../../../components/pills/StatusPill';
import { capitalize, formatDate } from '../../../utils/format';
import { dayAndSlot, dotted, slotName } from '../../shared/rooms/slotWords';
import { useWatching } from './useWatching';

/** The taken slots that the client is waiting for. */
const Watches = ({ watches }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watching = useWatching();
  return (
    <>
      <Menu title={t('rooms.watch.title')}>
        {watches.map(({ id, room, date, slot, is_free: isFree }) => {
          const place = { roomId: room.id, date, slot };
          return (
            <Row key={id} gap="xs">
              <Stack fill>
                <MenuRow
                  icon="notifications-outline"
                  tone={isFree ? 'success' : 'neutral'}
                  label={capitalize(formatDate(date, 'shortDay'))}
                  detail={dotted(slotName(slot), room.name)}
                  pill={isFree && <StatusPill tone="success" label={t('rooms.watch.free')} />}
                  onPress={() =>
                    navigation.navigate('Room', isFree ? place : { roomId: room.id, date })
                  }
                />
              </Stack>
              <IconButton
                variant="plain"
                icon="close"
                label={dotted(t('rooms.watch.stop'), dayAndSlot(place))}
                disabled={watching.offline || watching.busy}
                onPress={() => watching.run({ ...place, isWatched: false })}
              />
            </Row>
          );
        })}
      </Menu>
      <ErrorNotice error={watching.error} />
    </>
  );
};

export default Watches;
