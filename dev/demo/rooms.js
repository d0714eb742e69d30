import { randomUUID } from 'node:crypto';

import { insert } from '../lib/database.js';
import { samplePicture } from '../lib/samples.js';

const ROOMS = {
  vanille: {
    name: 'Bureau Vanille',
    description:
      'Un bureau calme côté jardin, pour un entretien ou une journée de travail au frais.',
    capacity: 3,
    equipment: ['Wi-Fi', 'Climatisation', 'Écran'],
    price_half_day_cents: 2500,
    price_day_cents: 4500,
  },
  mafate: {
    name: 'Salle Mafate',
    description: 'Une grande table en tamarin face aux remparts, équipée pour la visioconférence.',
    capacity: 8,
    equipment: ['Wi-Fi', 'Climatisation', 'Visioconférence', 'Écran'],
    price_half_day_cents: 6000,
    price_day_cents: 10500,
  },
  lagon: {
    name: 'Atelier Lagon',
    description: 'Tables hautes, mur à idées et vue sur l’océan : la salle des ateliers d’équipe.',
    capacity: 12,
    equipment: ['Wi-Fi', 'Climatisation', 'Tableau blanc', 'Café'],
    price_half_day_cents: 7500,
    price_day_cents: 13500,
  },
  varangue: {
    name: 'La Varangue',
    description:
      'La terrasse couverte de la maison, pour un petit-déjeuner d’affaires ou un lancement.',
    capacity: 20,
    equipment: ['Wi-Fi', 'Brasseurs d’air', 'Café', 'Accès PMR'],
    price_half_day_cents: 9500,
    price_day_cents: 17000,
  },
  fournaise: {
    name: 'Auditorium Fournaise',
    description: 'Quarante places, une scène et un grand écran pour vos conférences et formations.',
    capacity: 40,
    equipment: ['Wi-Fi', 'Climatisation', 'Vidéoprojecteur', 'Sonorisation', 'Accès PMR'],
    price_half_day_cents: 18000,
    price_day_cents: 32000,
  },
};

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
  return rooms;
};
