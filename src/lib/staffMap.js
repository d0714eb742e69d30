import { rpc, rpcOnce } from './core/calls';

const termsOf = ({ width, depth, price }) => ({
  p_width_m: width,
  p_depth_m: depth,
  p_price_cents: price,
});

const onSpots = (name, eventId, spots, args) =>
  rpc(name, { p_event_id: eventId, p_spot_ids: spots.map(({ id }) => id), ...args });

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

export const saveSpot = (eventId, { row, col }, values, write) =>
  rpc('save_spot', {
    p_event_id: eventId,
    p_row: row,
    p_col: col,
    p_label: values.label,
    p_was: write.was ?? {},
    ...termsOf(values),
  });

export const updateSpots = (eventId, spots, values) =>
  onSpots('update_spots', eventId, spots, termsOf(values));

export const blockSpots = (eventId, spots, note) =>
  onSpots('block_spots', eventId, spots, { p_note: note });

export const unblockSpots = (eventId, spots) =>
  onSpots('block_spots', eventId, spots, { p_blocked: false });

export const removeSpots = (eventId, spots) => onSpots('remove_spots', eventId, spots);

export const setLandmark = (eventId, { row, col }, kind) =>
  rpc('set_landmark', { p_event_id: eventId, p_row: row, p_col: col, p_kind: kind });

export const allocateSpot = (spot, { client, brandName, category }, write) =>
  rpcOnce(write, 'allocate_spot', {
    p_spot_id: spot.id,
    p_price_cents: spot.price_cents,
    p_user_id: client.id,
    p_brand_name: brandName,
    p_category: category,
  });

/** `to` is the new spot, with the application that was on it when staff picked it. */
export const moveExhibitor = (application, to, { keepPrice }) =>
  rpc('move_exhibitor', {
    p_application_id: application.id,
    p_spot_id: to.spot.id,
    p_swap_with: to.application?.id,
    p_keep_price: keepPrice,
  });

export const releaseClient = (eventId, userId, { block }) =>
  rpc('release_client', { p_event_id: eventId, p_user_id: userId, p_block: block });
