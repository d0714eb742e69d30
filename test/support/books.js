import Papa from 'papaparse';

const table = (text, delimiter) =>
  Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data;

export const centsOf = (amount) => Number(amount.replace(/[,.]/, ''));

export const total = (rows, column) => rows.reduce((sum, row) => sum + centsOf(row[column]), 0);

/** A month's export with its three tables read into rows. */
export const exportedMonth = async (staff, month) => {
  const { csv, entries, vat, pdfs } = await staff.invoke('invoices', { action: 'export', month });
  return { journal: table(csv, ';'), entries: table(entries, '\t'), vat: table(vat, ';'), pdfs };
};

/** Debits less credits for each value of a column, without those that come to nothing. */
export const balances = (entries, column = 'CompteNum') => {
  const sums = {};
  for (const { [column]: key, Debit, Credit } of entries.filter((line) => line[column])) {
    sums[key] = (sums[key] ?? 0) + centsOf(Debit) - centsOf(Credit);
  }
  return Object.fromEntries(Object.entries(sums).filter(([, cents]) => cents !== 0));
};
