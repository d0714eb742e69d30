import { randomUUID } from 'node:crypto';

import { insert } from '../lib/database.js';
import { samplePicture } from '../lib/samples.js';

const ROOMS = {
  vanille: {
    name: 'Bureau Vanille',
    description:
      'Un bureau calme côté jardin, pour un entretien ou une journée de travail au frais.',
    capacity: 3,
    equipment: ['wifi', 'air_conditioning', 'screen'],
    price_half_day_cents: 2500,
    price_day_cents: 4500,
  },
  mafate: {
    name: 'Salle Mafate',
    description: 'Une grande table en tamarin face aux remparts, équipée pour la visioconférence.',
    capacity: 8,
    equipment: ['wifi', 'air_conditioning', 'video_calls', 'screen'],
    price_half_day_cents: 6000,
    price_day_cents: 10500,
  },
  lagon: {
    name: 'Atelier Lagon',
    description: 'Tables hautes, mur à idées et vue sur l’océan : la salle des ateliers d’équipe.',
    capacity: 12,
    equipment: ['wifi', 'air_conditioning', 'whiteboard', 'coffee'],
    price_half_day_cents: 7500,
    price_day_cents: 13500,
  },
  varangue: {
    name: 'La Varangue',
    description:
      'La terrasse couverte de la maison, pour un petit-déjeuner d’affaires ou un lancement.',
    capacity: 20,
    equipment: ['wifi', 'Brasseurs d’air', 'coffee', 'step_free'],
    price_half_day_cents: 9500,
    price_day_cents: 17000,
  },
  fournaise: {
    name: 'Auditorium Fournaise',
    description: 'Quarante places, une scène et un grand écran pour vos conférences et formations.',
    capacity: 40,
    equipment: ['wifi', 'air_conditioning', 'projector', 'sound_system', 'step_free'],
    price_half_day_cents: 18000,
    price_day_cents: 32000,
  },
};

// Name, price, whether that is per person, and the rooms that offer it.
const EXTRAS = [
  ['Pause café', 450, true, Object.keys(ROOMS)],
  ['Déjeuner créole', 1800, true, ['mafate', 'lagon', 'varangue', 'fournaise']],
  ['Vidéoprojecteur', 1500, false, ['mafate', 'lagon', 'varangue']],
];

export const createRooms = async (staff) => {
  const rooms = {};
  for (const [key, room] of Object.entries(ROOMS)) {
    const photo = `${randomUUID()}.jpg`;
    const { error } = await staff.supabase.storage
      .from('room-photos')
      .upload(photo, samplePicture(key), { contentType: 'image/jpeg' });
    if (error) throw error;
    rooms[key] = await insert('rooms', { ...room, photo_url: photo });
  }
  for (const [name, cents, isPerPerson, keys] of EXTRAS) {
    await insert('extras', {
      name,
      price_cents: cents,
      per_person: isPerPerson,
      room_ids: keys.map((key) => rooms[key].id).sort(),
    });
  }
  return rooms;
};
