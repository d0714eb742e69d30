import { REFRESH_EVERY } from '../constants/limits';
import { invoke, rpc, rpcOnce } from './core/calls';
import { useRpc } from './core/queries';
import { patchRow } from './core/replies';
import { shareExport } from './files/shareExport';
import { dateArguments } from './staffPopup';

const LIVE = { refetchInterval: REFRESH_EVERY.calendar };

export const rescheduleEvent = (eventId, values, write) =>
  rpcOnce(write, 'reschedule_event', {
    p_event_id: eventId,
    p_reason: values.reason,
    ...dateArguments(values),
  });

export const cancelEvent = (eventId, reason) =>
  rpc('cancel_event', { p_event_id: eventId, p_reason: reason });

export const writeToExhibitors = (eventId, body, write) =>
  rpcOnce(write, 'write_to_exhibitors', { p_event_id: eventId, p_body: body });

export const useWaitingList = (eventId) =>
  useRpc('staff_waiting_list', { p_event_id: eventId }, LIVE);

export const useRoster = (eventId) => useRpc('event_roster', { p_event_id: eventId }, LIVE);

export const setArrived = async (id, arrived, write) => {
  const change = await rpc('set_arrived', { p_application_id: id, p_arrived: arrived });
  patchRow(write.cache, ['event_roster'], change);
};

export const shareRoster = async (event, format) =>
  shareExport(
    `exposants-${event.start_date}`,
    await invoke('markets', { action: `roster-${format}`, eventId: event.id }),
  );
