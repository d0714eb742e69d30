import i18n from '../../i18n';

const isRead = (entry) => entry.faults.length === 0;

/** The rows that the server is to judge. */
export const rowsOf = (entries) => entries.filter(isRead).map((entry) => entry.row);

/** The server's report on those rows, joined to all the entries as `{ clients, contracts, items }`. */
export const withVerdicts = (entries, { rows, ...counts }) => {
  const sent = entries.filter(isRead);
  const verdicts = new Map(sent.map((entry, index) => [entry, rows[index]]));
  const inWords = ({ code, details }) => ({
    field: details.field,
    cause: i18n.t([`import.faults.${code}`, `errors.${code}`, 'import.faults.invalid_input'], {
      ...details,
      line: sent[details.place - 1]?.line,
    }),
  });

  const items = entries.map((entry) => {
    const { fault, ...verdict } = verdicts.get(entry) ?? { status: 'fault' };
    return {
      ...entry,
      ...verdict,
      id: entry.line,
      faults: fault ? [inWords(fault)] : entry.faults,
    };
  });
  return { ...counts, items };
};
