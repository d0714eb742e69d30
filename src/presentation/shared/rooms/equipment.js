import i18n, { LANGUAGES } from '../../../i18n';
import { isSameName } from '../../../utils/isSameName';

const ICONS = {
  wifi: 'wifi-outline',
  air_conditioning: 'snow-outline',
  screen: 'tv-outline',
  projector: 'film-outline',
  video_calls: 'videocam-outline',
  whiteboard: 'easel-outline',
  sound_system: 'volume-high-outline',
  coffee: 'cafe-outline',
  step_free: 'accessibility-outline',
};

export const STANDARD_EQUIPMENT = Object.keys(ICONS);

const nameOf = (code, lng) => i18n.t(`rooms.equipment.${code}`, { lng });

/** A code shows in the reader's language, and anything else as staff typed it. */
export const equipmentLook = (item) =>
  STANDARD_EQUIPMENT.includes(item) ? { label: nameOf(item), icon: ICONS[item] } : { label: item };

/** The code of a standard item typed out in either language, or else the text itself. */
export const toEquipment = (typed) =>
  STANDARD_EQUIPMENT.find((code) =>
    LANGUAGES.some((language) => isSameName(nameOf(code, language), typed)),
  ) ?? typed;
