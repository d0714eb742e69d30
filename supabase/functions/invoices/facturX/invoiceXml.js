import XMLBuilder from 'npm:fast-xml-builder@1.3.4';

import { parties } from './parties.js';
import { settlement, vatCategory } from './settlement.js';
import { day, decimal } from './values.js';

const STANDARD = 'urn:un:unece:uncefact:data:standard';
const TYPES = { invoice: '380', creditNote: '381' };
const SERVICES = { toPay: 'S1', alreadyPaid: 'S2' };
const ONE_UNIT = 'C62';
const MENTIONS = {
  AAB: 'early_payment_terms',
  PMD: 'late_penalty_terms',
  PMT: 'recovery_fee_terms',
};
const NOT_IN_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({ ignoreAttributes: false });

const notes = ({ seller, buyer }, creditNote) =>
  [
    ...Object.entries(MENTIONS).map(([subject, field]) => [subject, seller[field]]),
    ['AAI', creditNote ? creditNote.reason : seller.payment_terms],
    ['BAR', buyer.siren ? 'B2B' : !buyer.company_name && 'B2C'],
  ]
    .filter(([, content]) => content)
    .map(([subject, content]) => ({ 'ram:Content': content, 'ram:SubjectCode': subject }));

// A price cannot be negative, so a discount has a negative quantity.
const lineItems = ({ lines, vat_rate_bp: rate }) =>
  lines.map(({ label, qty, unitCents }, index) => ({
    'ram:AssociatedDocumentLineDocument': { 'ram:LineID': index + 1 },
    'ram:SpecifiedTradeProduct': { 'ram:Name': label },
    'ram:SpecifiedLineTradeAgreement': {
      'ram:NetPriceProductTradePrice': { 'ram:ChargeAmount': decimal(Math.abs(unitCents)) },
    },
    'ram:SpecifiedLineTradeDelivery': {
      'ram:BilledQuantity': { '@_unitCode': ONE_UNIT, '#text': unitCents < 0 ? -qty : qty },
    },
    'ram:SpecifiedLineTradeSettlement': {
      'ram:ApplicableTradeTax': {
        'ram:TypeCode': 'VAT',
        'ram:CategoryCode': vatCategory(rate),
        'ram:RateApplicablePercent': decimal(rate),
      },
      'ram:SpecifiedTradeSettlementLineMonetarySummation': {
        'ram:LineTotalAmount': decimal(qty * unitCents),
      },
    },
  }));

/** An invoice or its credit note in the EN 16931 profile of Factur-X. Elements keep this order. */
export const invoiceXml = (invoice, creditNote) => {
  const { number, issued_on: issuedOn } = creditNote ?? invoice;
  const isPaid =
    !creditNote && invoice.carried_cents > 0 && invoice.carried_cents === invoice.total_ttc_cents;
  const xml = builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    'rsm:CrossIndustryInvoice': {
      '@_xmlns:rsm': `${STANDARD}:CrossIndustryInvoice:100`,
      '@_xmlns:ram': `${STANDARD}:ReusableAggregateBusinessInformationEntity:100`,
      '@_xmlns:qdt': `${STANDARD}:QualifiedDataType:100`,
      '@_xmlns:udt': `${STANDARD}:UnqualifiedDataType:100`,
      'rsm:ExchangedDocumentContext': {
        'ram:BusinessProcessSpecifiedDocumentContextParameter': {
          'ram:ID': isPaid ? SERVICES.alreadyPaid : SERVICES.toPay,
        },
        'ram:GuidelineSpecifiedDocumentContextParameter': { 'ram:ID': 'urn:cen.eu:en16931:2017' },
      },
      'rsm:ExchangedDocument': {
        'ram:ID': number,
        'ram:TypeCode': creditNote ? TYPES.creditNote : TYPES.invoice,
        'ram:IssueDateTime': day(issuedOn),
        'ram:IncludedNote': notes(invoice, creditNote),
      },
      'rsm:SupplyChainTradeTransaction': {
        'ram:IncludedSupplyChainTradeLineItem': lineItems(invoice),
        'ram:ApplicableHeaderTradeAgreement': parties(invoice),
        'ram:ApplicableHeaderTradeDelivery': {
          'ram:ActualDeliverySupplyChainEvent': {
            'ram:OccurrenceDateTime': day(invoice.service_date),
          },
        },
        'ram:ApplicableHeaderTradeSettlement': settlement(invoice, creditNote),
      },
    },
  });
  return new TextEncoder().encode(xml.replace(NOT_IN_XML, ''));
};
