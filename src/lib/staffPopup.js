import { inReunion, toInstant } from '../utils/time';
import { rpc, rpcOnce } from './core/calls';
import { usePagedRpc, useRpc } from './core/queries';
import { patchPart } from './core/replies';
import { useMapRpc } from './popup';

/** The database enforces the same figures. */
export const EVENT_LIMITS = {
  text: 2000,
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

// The form shows no seconds, so a deadline that stays in the minute of `was` has not been changed.
export const dateArguments = (values, was) => {
  const deadline = toInstant(values.deadlineDay, values.deadlineTime);
  const isKept = was && inReunion(was.apply_deadline).isSame(deadline, 'minute');
  return {
    p_start_date: values.startDate,
    p_end_date: values.endDate,
    p_apply_deadline: isKept ? was.apply_deadline : deadline,
  };
};

export const saveEvent = async (id, values, write) => {
  const event = await rpcOnce(write, 'save_event', {
    p_event_id: id,
    p_title: values.title,
    p_description: values.description,
    p_hours: values.hours ?? '',
    p_rules: values.rules ?? '',
    p_required_documents: values.requiredDocuments,
    p_was: write.was,
    ...dateArguments(values, write.was),
  });
  patchPart(write.cache, ['staff_event', { p_event_id: event.id }], 'event', event);
  return event;
};

export const setEventStatus = (id, status) =>
  rpc('set_event_status', { p_event_id: id, p_status: status });

export const deleteEvent = (id) => rpc('delete_event', { p_event_id: id });
