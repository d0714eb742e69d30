import { day, decimal, optional } from './values.js';

const MEANS = { transfer: '30', card: '48' };
const VAT_DUE_ON_INVOICE_DATE = '5';

export const vatCategory = (rate) => (rate > 0 ? 'S' : 'Z');

const paymentMeans = ({ iban, bic, by_card: byCard }) =>
  iban
    ? {
        'ram:TypeCode': MEANS.transfer,
        'ram:PayeePartyCreditorFinancialAccount': { 'ram:IBANID': iban },
        'ram:PayeeSpecifiedCreditorFinancialInstitution': optional(bic && { 'ram:BICID': bic }),
      }
    : byCard && { 'ram:TypeCode': MEANS.card };

// A replacement can keep a due date that has passed, which the French rules refuse.
const dueDate = ({ due_date: due, issued_on: issued }) => (due > issued ? due : issued);

/** VAT, totals and how to pay. A credit note has its invoice's amounts, positive. */
export const settlement = (invoice, creditNote) => {
  const { seller, total_ht_cents: ht, vat_cents: vat, total_ttc_cents: ttc } = invoice;
  const prepaid = creditNote ? 0 : invoice.carried_cents;
  const earlier = creditNote ? invoice : invoice.replaces;
  return {
    'ram:PaymentReference': optional(!creditNote && invoice.number),
    'ram:InvoiceCurrencyCode': 'EUR',
    'ram:SpecifiedTradeSettlementPaymentMeans': optional(
      !creditNote && prepaid < ttc && paymentMeans(seller),
    ),
    'ram:ApplicableTradeTax': {
      'ram:CalculatedAmount': decimal(vat),
      'ram:TypeCode': 'VAT',
      'ram:BasisAmount': decimal(ht),
      'ram:CategoryCode': vatCategory(invoice.vat_rate_bp),
      'ram:DueDateTypeCode': optional(seller.vat_basis === 'debits' && VAT_DUE_ON_INVOICE_DATE),
      'ram:RateApplicablePercent': decimal(invoice.vat_rate_bp),
    },
    'ram:SpecifiedTradePaymentTerms': creditNote
      ? { 'ram:Description': `Annule la facture ${invoice.number}.` }
      : { 'ram:DueDateDateTime': day(dueDate(invoice)) },
    'ram:SpecifiedTradeSettlementHeaderMonetarySummation': {
      'ram:LineTotalAmount': decimal(ht),
      'ram:TaxBasisTotalAmount': decimal(ht),
      'ram:TaxTotalAmount': { '@_currencyID': 'EUR', '#text': decimal(vat) },
      'ram:GrandTotalAmount': decimal(ttc),
      'ram:TotalPrepaidAmount': optional(prepaid && decimal(prepaid)),
      'ram:DuePayableAmount': decimal(ttc - prepaid),
    },
    'ram:InvoiceReferencedDocument': optional(
      earlier && {
        'ram:IssuerAssignedID': earlier.number,
        'ram:FormattedIssueDateTime': day(earlier.issued_on, 'qdt'),
      },
    ),
  };
};
