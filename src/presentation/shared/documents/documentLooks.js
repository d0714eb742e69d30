import { wordFor } from '../../../utils/codes';

const LOOKS = {
  registration_extract: { icon: 'business', tone: 'primary' },
  id_card: { icon: 'id-card', tone: 'accent' },
  proof_of_address: { icon: 'home', tone: 'lagoon' },
  liability_insurance: { icon: 'shield-checkmark', tone: 'success' },
  other: { icon: 'document-text', tone: 'neutral' },
};

export const typeLook = (type) => LOOKS[type] ?? LOOKS.other;

export const typeName = (type) => wordFor('documents.types', type);

export const expiryText = ({ expiry, expires_on: day }) =>
  expiry && wordFor('documents.expiry', expiry, { day });
