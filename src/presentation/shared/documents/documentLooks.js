export const DOCUMENT_LOOKS = {
  registration_extract: { icon: 'business', tone: 'primary' },
  id_card: { icon: 'id-card', tone: 'accent' },
  proof_of_address: { icon: 'home', tone: 'lagoon' },
  liability_insurance: { icon: 'shield-checkmark', tone: 'success' },
  other: { icon: 'document-text', tone: 'neutral' },
};
