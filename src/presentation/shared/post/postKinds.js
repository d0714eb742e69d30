export const POST_ICONS = { letter: 'mail', registered: 'ribbon', parcel: 'cube' };
