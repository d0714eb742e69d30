import { setUpCentre } from '../../dev/demo/centre.js';
import { one, setClock, sql } from '../../dev/lib/database.js';
import { payInvoice } from '../../dev/lib/payments.js';
import { createAccount, createStaff } from '../../dev/lib/people.js';
import { centsOf } from '../support/books.js';
import { embeddedXml, schemaFaults, valuesAt } from '../support/facturX.js';
import { issueInvoice } from '../support/fixtures.js';
import { voidInvoice } from '../support/invoices.js';
import { pdfPages } from '../support/pdf.js';
import { download } from '../support/storage.js';

const BUSINESS = {
  company_name: 'Atelier Vacoa',
  billing_address: 'Bât. B\n8 chemin des Letchis, CS 61234\n97490 Sainte-Clotilde',
  siren: '732829320',
};

const line = (unitCents, qty = 1, label = 'Service') => ({ label, qty, unitCents });

let staff;
beforeEach(async () => {
  await setUpCentre();
  await setClock('2027-09-01T06:00:00Z');
  staff = await createStaff();
});

const issue = async (profile, lines) => issueInvoice(await createAccount(profile), { lines });

const pdfOf = async ({ id }, creditNote) => {
  const { key } = await staff.invoke('invoices', { action: 'pdf', invoiceId: id, creditNote });
  return download(staff, key);
};

/** Checks the schema and the sums, and gives the page's text and a reader of the XML. */
const checked = async (invoice, creditNote) => {
  const bytes = await pdfOf(invoice, creditNote);
  const xml = await embeddedXml(bytes);
  const at = (path) => valuesAt(xml, path);
  const cents = (path) => at(path).reduce((sum, amount) => sum + centsOf(amount), 0);

  expect(await schemaFaults(xml)).toEqual([]);
  expect(bytes.toString('latin1')).toContain('<pdfaid:part>3</pdfaid:part>');
  expect(cents('IncludedSupplyChainTradeLineItem LineTotalAmount')).toBe(invoice.total_ht_cents);
  expect(invoice).toMatchObject({
    total_ht_cents: cents('TaxBasisTotalAmount'),
    vat_cents: cents('TaxTotalAmount'),
    total_ttc_cents: cents('GrandTotalAmount'),
  });
  return { at, text: pdfPages(bytes).join(' ') };
};

test('a business invoice names both firms, the three mentions and the account to pay', async () => {
  const { at } = await checked(await issue(BUSINESS));
  expect(at('ExchangedDocument TypeCode')).toEqual(['380']);
  expect(at('SubjectCode')).toEqual(['AAB', 'PMD', 'PMT', 'BAR']);
  expect(at('IncludedNote Content').at(-1)).toBe('B2B');
  expect(at('SellerTradeParty ID')).toEqual(['901234567', 'FR15901234567']);
  expect(at('URIID')).toEqual(['901234567', '732829320']);
  expect(at('PostcodeCode')).toEqual(['97400', '97490']);
  expect(at('CityName')).toEqual(['Saint-Denis', 'Sainte-Clotilde']);
  expect(at('BuyerTradeParty LineTwo')).toEqual(['8 chemin des Letchis, CS 61234']);
  expect(at('IBANID')).toEqual(['FR7630006000011234567890189']);
  expect(at('DueDateDateTime DateTimeString')).toEqual(['20271001']);
  expect(at('DuePayableAmount')).toEqual(['65.10']);
  expect(at('DueDateTypeCode')).toEqual([]);
});

test('a consumer is reached by e-mail', async () => {
  const { at } = await checked(await issue({ email: 'theo@example.test' }));
  expect(at('BuyerTradeParty URIID')).toEqual(['theo@example.test']);
  expect(at('IncludedNote Content').at(-1)).toBe('B2C');
});

test('a discount has a negative quantity, never a negative price', async () => {
  const { at, text } = await checked(await issue(BUSINESS, [line(6000), line(-600, 1, 'Remise')]));
  expect(at('BilledQuantity')).toEqual(['1', '-1']);
  expect(at('ChargeAmount')).toEqual(['60.00', '6.00']);
  expect(at('GrandTotalAmount')).toEqual(['58.59']);
  expect(text).toContain('Remise 1 -6,00 € 8,5 % -6,00 €');
});

test('an invoice of 100 lines keeps them all', async () => {
  const lines = Array.from({ length: 100 }, (_, index) => line(333 + index, index + 1));
  const { at } = await checked(await issue(BUSINESS, lines));
  expect(at('LineID')).toHaveLength(100);
});

test('markup in a name stays text, and letters that do not print are kept', async () => {
  const name = `陈 & <Fils> "d'Ici" &amp;`;
  const { at } = await checked(await issue({ ...BUSINESS, company_name: `${name}\u0007` }));
  expect(at('BuyerTradeParty Name')).toEqual([
    '陈 &amp; &lt;Fils&gt; &quot;d&apos;Ici&quot; &amp;amp;',
  ]);
});

test('a credit note has positive amounts and cites its invoice', async () => {
  const invoice = await issue(BUSINESS, [line(6000), line(-600)]);
  await voidInvoice(invoice);
  const { at } = await checked(invoice, true);
  expect(at('ExchangedDocument ID')).toEqual(['A-2027-00001']);
  expect(at('ExchangedDocument TypeCode')).toEqual(['381']);
  expect(at('InvoiceReferencedDocument IssuerAssignedID')).toEqual(['F-2027-00001']);
  expect(at('InvoiceReferencedDocument DateTimeString')).toEqual(['20270901']);
});

test.each([
  [10000, 'S1', '43.40', 'Reste à payer 43,40 € RÈGLEMENT À régler'],
  [6000, 'S2', '0.00', 'Reste à payer 0,00 € RÈGLEMENT Aucun montant ne reste à régler. Pas'],
])(
  'a paid invoice replaced by one of %i states what was carried',
  async (cents, process, due, words) => {
    const paid = await issue(BUSINESS);
    await payInvoice(staff, paid);
    const { at, text } = await checked(
      await one(
        `select * from private.replace_invoice($1, $2, '2027-09-20', '2027-09-20', 'Moved')`,
        [paid.id, JSON.stringify([line(cents)])],
      ),
    );
    expect(at('BusinessProcessSpecifiedDocumentContextParameter ID')).toEqual([process]);
    expect(at('TotalPrepaidAmount')).toEqual(['65.10']);
    expect(at('DuePayableAmount')).toEqual([due]);
    expect(at('IssuerAssignedID')).toEqual([paid.number]);
    expect(text).toContain('REMPLACE LA FACTURE F-2027-00001 du 1er septembre 2027');
    expect(text).toContain(`Déjà réglé 65,10 € ${words}`);
  },
);

test('the option for VAT on debits is stated on the page and in the data', async () => {
  await staff.rpc('update_centre', { p_changes: { vat_basis: 'debits' } });
  const { at, text } = await checked(await issue(BUSINESS));
  expect(at('DueDateTypeCode')).toEqual(['5']);
  expect(text).toContain('paiement de la taxe d’après les débits');
});

test.each(['vat_number', 'late_penalty_terms'])(
  'without %s, staff are told and the invoice stays a plain PDF for good',
  async (field) => {
    const missing = async () => (await staff.rpc('staff_home')).e_invoice_gaps;
    expect(await missing()).toEqual([]);
    await sql(`update centre set ${field} = null where id = 1`);
    expect(await missing()).toEqual([field]);
    const invoice = await issue(BUSINESS);
    await sql(`update centre set ${field} = 'FR15901234567' where id = 1`);

    const bytes = await pdfOf(invoice);
    expect(await embeddedXml(bytes)).toBeUndefined();
    expect(pdfPages(bytes)[0]).toContain('Total TTC 65,10 €');
  },
);

test('a stored PDF never changes, even for a request that began before it was kept', async () => {
  const invoice = await issue(BUSINESS);
  const first = await pdfOf(invoice);
  await sql(
    `begin; set local session_replication_role = replica; update invoices set pdf_key = null; commit`,
  );
  expect((await pdfOf(invoice)).equals(first)).toBe(true);
});
