import { plainWords } from './plainWords';

// The headings that each field is known by, the surest first.
const HEADINGS = {
  full_name:
    'manager name, nom gerant, nom dirigeant, gerant, gerante, dirigeant, dirigeante, representant legal, representant, president, manager, director, full name, nom complet, nom prenom, prenom nom, nom contact, contact name, nom famille, last name, surname, responsable, contact, interlocuteur, nom, name, nom client, client name, client, customer',
  first_name: 'prenom, prenom gerant, prenom dirigeant, first name, given name',
  email:
    'email, mail, courriel, mel, adresse email, adresse mail, adresse electronique, email address',
  phone: 'portable, mobile, tel portable, telephone portable, gsm, telephone, tel, phone, tel fixe',
  billing_address:
    'adresse facturation, billing address, adresse postale, adresse, address, rue, street',
  postcode: 'code postal, cp, postcode, postal code, zip, zip code',
  town: 'ville, commune, town, city',
  company_name:
    'raison sociale, denomination sociale, denomination, legal name, company name, nom societe, nom entreprise, societe, entreprise, company, business',
  legal_form: 'forme juridique, legal form, statut juridique, forme sociale, forme, form',
  registration_no: 'siret, siren siret, siret siren, siren, registration, immatriculation',
  plan: 'formule, plan, periodicite, frequence, facturation, abonnement, frequency, subscription',
  price_cents: 'tarif, prix, price, redevance, loyer, montant, fee, amount',
  activated_on:
    'entree, debut, debut contrat, effet, arrivee, depuis, start, contract start, activated, since',
  next_renewal:
    'prochaine echeance, prochain renouvellement, prochaine facture, prochaine facturation, next renewal, next invoice, renouvellement, renewal, echeance',
  ends_on:
    'sortie, resiliation, depart, dernier jour, last day, termination, departure, fin, fin contrat, end, contract end',
};

// TTC is not among these: a price with VAT must never pass for one without.
const FILLER =
  /^(n|no|num|numero|number|date|de|du|d|la|le|l|e|et|ou|en|of|on|or|the|ht|excl|vat|eur|euros?)$/;

export const FIELDS = Object.keys(HEADINGS);

const MEANINGS = new Map(
  FIELDS.flatMap((field) =>
    HEADINGS[field].split(', ').map((heading, rank) => [heading, { field, rank }]),
  ),
);

const meaningOf = (heading) =>
  MEANINGS.get(
    plainWords(heading)
      .filter((word) => !FILLER.test(word))
      .join(' '),
  );

/** The field of each column, or null. A field goes to the one column that names it best. */
export const matchColumns = (headings) => {
  const meanings = headings.map(meaningOf);
  const isBest = ({ field, rank }, column) =>
    !meanings.some(
      (other, index) =>
        other?.field === field && (other.rank < rank || (other.rank === rank && index < column)),
    );
  return meanings.map((meaning, column) =>
    meaning && isBest(meaning, column) ? meaning.field : null,
  );
};
