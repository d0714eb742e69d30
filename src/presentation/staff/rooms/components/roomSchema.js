import { array, boolean, mixed, object } from 'yup';

import { MAX_LENGTH } from '../../../../constants/limits';
import { ROOM_LIMITS } from '../../../../lib/staffRooms';
import { formatMoneyInput } from '../../../../utils/format';
import { isSameName } from '../../../../utils/isSameName';
import { parseEuros } from '../../../../utils/money';
import {
  amountRule,
  integerRule,
  message,
  optionalText,
  REQUIRED,
  requiredText,
} from '../../../../utils/rules';
import { toEquipment } from '../../../shared/rooms/equipment';

export const roomSchema = object({
  photo: mixed().nullable(),
  name: requiredText(MAX_LENGTH.name),
  capacity: integerRule(1, ROOM_LIMITS.capacity).required(REQUIRED),
  halfDayPrice: amountRule().required(REQUIRED),
  dayPrice: amountRule().required(REQUIRED),
  description: optionalText(MAX_LENGTH.description),
  equipment: array().max(
    ROOM_LIMITS.equipment,
    message('staffRooms.rooms.form.tooMuchEquipment', { max: ROOM_LIMITS.equipment }),
  ),
  otherEquipment: optionalText(ROOM_LIMITS.equipmentLength),
  active: boolean(),
});

/** A room as its form shows it; without one, a blank form. */
export const roomValues = (room) => ({
  photo: room?.photo_url ? { url: room.photo_url } : null,
  name: room?.name ?? '',
  capacity: String(room?.capacity ?? ''),
  halfDayPrice: formatMoneyInput(room?.price_half_day_cents),
  dayPrice: formatMoneyInput(room?.price_day_cents),
  description: room?.description ?? '',
  equipment: room?.equipment ?? [],
  otherEquipment: '',
  active: room?.active ?? true,
});

/** Equipment that was typed counts even if nobody pressed Add. */
export const withTypedEquipment = ({ equipment, otherEquipment, ...values }) => ({
  ...values,
  equipment: [...equipment, otherEquipment].filter(Boolean).map(toEquipment),
});

/** What the form allows, but is probably a slip. */
export const doubtsAbout = ({ name, halfDayPrice, dayPrice }, others) => ({
  name: others.some((other) => isSameName(other.name, name)),
  dayPrice: parseEuros(dayPrice).cents < parseEuros(halfDayPrice).cents,
});
