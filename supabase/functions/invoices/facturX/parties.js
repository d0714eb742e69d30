import { inScheme, optional } from './values.js';

const SCHEMES = { siren: '0002', siret: '0009', directory: '0225', email: 'EM', vat: 'VA' };
// The last five digits followed by a name: a PO box or "CS 61234" comes before them.
const POSTCODE_AND_TOWN =
  /^(?<before>.*)\b(?<postcode>\d{2} ?\d{3}) +(?<town>\p{L}[^\n,]*)(?<after>.*)$/su;

const postalAddress = (address) => {
  const { before = address, postcode, town, after } = POSTCODE_AND_TOWN.exec(address)?.groups ?? {};
  const [first, second, ...others] = [before, after]
    .join('\n')
    .split('\n')
    .map((line) => line.replace(/^[\s,]+|[\s,–-]+$/g, ''))
    .filter(Boolean);
  return {
    'ram:PostcodeCode': postcode?.replace(' ', ''),
    'ram:LineOne': first,
    'ram:LineTwo': second,
    'ram:LineThree': optional(others.join(', ')),
    'ram:CityName': town?.trim(),
    'ram:CountryID': 'FR',
  };
};

const party = ({ name, siren, siret, address, email, vatNumber }) => ({
  'ram:GlobalID': optional(siret && inScheme(SCHEMES.siret, siret)),
  'ram:Name': name,
  'ram:SpecifiedLegalOrganization': optional(siren && { 'ram:ID': inScheme(SCHEMES.siren, siren) }),
  'ram:PostalTradeAddress': postalAddress(address ?? ''),
  'ram:URIUniversalCommunication': optional(
    (siren || email) && {
      'ram:URIID': siren ? inScheme(SCHEMES.directory, siren) : inScheme(SCHEMES.email, email),
    },
  ),
  'ram:SpecifiedTaxRegistration': optional(
    vatNumber && { 'ram:ID': inScheme(SCHEMES.vat, vatNumber) },
  ),
});

export const parties = ({ seller, buyer }) => ({
  'ram:SellerTradeParty': party({
    ...seller,
    name: seller.legal_name,
    siren: seller.siret.slice(0, 9),
    vatNumber: seller.vat_number,
  }),
  'ram:BuyerTradeParty': party({ ...buyer, name: buyer.company_name ?? buyer.name }),
});
