import { rpcOnce } from './core/calls';
import { useRpc } from './core/queries';
import { patchRow } from './core/replies';
import { uploadRoomPhoto } from './files/storage';

/** The database enforces the same figures. */
export const ROOM_LIMITS = { capacity: 1000, equipment: 20, equipmentLength: 40 };

export const useStaffRooms = (options) => useRpc('staff_rooms', {}, options);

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
    p_photo_url: photo?.file ? await uploadRoomPhoto(photo.file) : photo?.url,
  });
  patchRow(write.cache, ['staff_rooms'], saved);
  return saved;
};
