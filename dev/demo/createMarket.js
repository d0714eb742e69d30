import { dayFromToday } from '../lib/database.js';
import { LANDMARKS, STALLS } from './markets.js';

const drawPlan = async (staff, eventId, plan) => {
  const letters = [...'ABCDEFGH'];
  for (const [row, line] of plan.entries()) {
    const letter = /\w/.test(line) && letters.shift();
    const at = (index) => ({ p_event_id: eventId, p_row: row + 1, p_col: index + 1 });
    for (const [number, { 0: kind, index }] of [...line.matchAll(/\w/g)].entries()) {
      await staff.rpc('save_spot', {
        ...at(index),
        p_label: `${letter}${number + 1}`,
        ...STALLS[kind],
      });
    }
    for (const { 0: sign, index } of line.matchAll(/[^\w ]/g)) {
      await staff.rpc('set_landmark', { ...at(index), p_kind: LANDMARKS[sign] });
    }
  }
};

/** Gives its map. A market with neither plan nor grid stays a draft. */
export const createMarket = async (staff, { days, deadline, plan, grid, ...market }, daysAgo) => {
  const [start, end, lastDay] = await Promise.all(
    [...days, deadline].map((day) => dayFromToday(day + daysAgo)),
  );
  const { id } = await staff.rpcOnce('save_event', {
    p_title: market.title,
    p_description: market.description,
    p_hours: market.hours,
    p_rules: market.rules,
    p_required_documents: market.requires,
    p_start_date: start,
    p_end_date: end,
    p_apply_deadline: `${lastDay}T18:00:00+04:00`,
  });
  if (plan) await drawPlan(staff, id, plan);
  if (grid) await staff.rpc('generate_spots', { p_event_id: id, ...grid, ...STALLS.M });
  if (plan || grid) await staff.rpc('set_event_status', { p_event_id: id, p_status: 'open' });
  return staff.rpc('event_map', { p_event_id: id });
};
