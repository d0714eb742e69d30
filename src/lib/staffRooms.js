import { rpc, rpcOnce } from './core/calls';
import { useRpc } from './core/queries';
import { patchRow } from './core/replies';
import { uploadRoomPhoto } from './files/storage';

/** The database enforces the same figures. */
export const ROOM_LIMITS = {
  capacity: 1000,
  equipment: 20,
  equipmentLength: 40,
  extraCents: 1_000_000,
};

export const useStaffRooms = () => useRpc('staff_rooms');

/** `photo` is `{ url }` to keep the present one, `{ file }` for a new one, or null. */
export const saveRoom = async ({ id, photo, ...room }, write) => {
  const saved = await rpcOnce(write, 'save_room', {
    p_room_id: id,
    p_name: room.name,
    p_description: room.description,
    p_capacity: room.capacity,
    p_equipment: room.equipment,
    p_price_half_day_cents: room.halfDayPrice,
    p_price_day_cents: room.dayPrice,
    p_active: room.active,
    p_was: write.was,
    p_photo_url: photo?.file ? await uploadRoomPhoto(photo.file) : photo?.url,
  });
  patchRow(write.cache, ['staff_rooms'], saved);
  return saved;
};

export const deleteRoom = (id) => rpc('delete_room', { p_room_id: id });

export const useExtras = () => useRpc('staff_extras');

export const saveExtra = async ({ name, price, isPerPerson, roomIds }, write) => {
  const saved = await rpcOnce(write, 'save_extra', {
    p_extra_id: write.was?.id,
    p_name: name,
    p_price_cents: price,
    p_per_person: isPerPerson,
    p_room_ids: roomIds,
    p_was: write.was,
  });
  patchRow(write.cache, ['staff_extras'], saved);
  return saved;
};

export const deleteExtra = (id) => rpc('delete_extra', { p_extra_id: id });
