import { toInstant } from '../utils/time';
import { rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';
import { useMapRpc } from './popup';

/** The database enforces the same figures. */
export const EVENT_LIMITS = {
  description: 2000,
  rows: 26,
  cols: 40,
  spots: 400,
  label: 6,
  minMetres: 0.5,
  maxMetres: 50,
};

export const useStaffApplications = (filter, eventId) =>
  usePagedRpc('staff_applications', { p_filter: filter, p_event_id: eventId });

export const useStaffApplication = (id) => useRpc('staff_application', { p_application_id: id });

export const acceptApplication = (id) => rpc('accept_application', { p_application_id: id });

export const rejectApplication = (id, reason) =>
  rpc('reject_application', { p_application_id: id, p_reason: reason });

export const cancelAllocation = (id, reason) =>
  rpc('cancel_allocation', { p_application_id: id, p_reason: reason });

export const useStaffEvents = (period) => usePagedRpc('staff_events', { p_period: period });

export const useStaffEvent = (eventId, options) => useMapRpc('staff_event', eventId, options);

export const saveEvent = (id, values, write) =>
  rpcOnce(write, 'save_event', {
    p_event_id: id,
    p_title: values.title,
    p_description: values.description,
    p_start_date: values.startDate,
    p_end_date: values.endDate,
    p_apply_deadline: toInstant(values.deadlineDay, values.deadlineTime),
  });

export const setEventStatus = (id, status) =>
  rpc('set_event_status', { p_event_id: id, p_status: status });

export const deleteEvent = (id) => rpc('delete_event', { p_event_id: id });

const termsOf = ({ width, depth, price }) => ({
  p_width_m: width,
  p_depth_m: depth,
  p_price_cents: price,
});

export const generateSpots = (eventId, values) =>
  rpc('generate_spots', {
    p_event_id: eventId,
    p_rows: values.rows,
    p_cols: values.cols,
    p_aisle_every: values.aisleEvery,
    ...termsOf(values),
  });

export const copySpots = (eventId, fromEventId) =>
  rpc('copy_spots', { p_event_id: eventId, p_from_event_id: fromEventId });

export const saveSpot = (eventId, { row, col }, values) =>
  rpc('save_spot', {
    p_event_id: eventId,
    p_row: row,
    p_col: col,
    p_label: values.label,
    ...termsOf(values),
  });

export const removeSpot = (id) => rpc('remove_spot', { p_spot_id: id });
