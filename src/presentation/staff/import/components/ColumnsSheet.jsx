import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Menu from '../../../../components/cards/Menu';
import Notice from '../../../../components/feedback/Notice';
import Choices from '../../../../components/inputs/Choices';
import Sheet from '../../../../components/modals/Sheet';
import { MAX_IMPORT_ROWS } from '../../../../constants/limits';
import { dateOrderOf } from '../../../../lib/import/readRows';
import ColumnRow from './ColumnRow';

const matchOf = (table) => ({ table, fields: table.fields });

/** Staff check what each column holds. `onConfirm` gets `{ table, fields, dateOrder }`. */
const ColumnsSheet = ({ source, initialMatch, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [match, setMatch] = useState(initialMatch ?? matchOf(source.tables[0]));
  const { table, fields } = match;
  const provenOrder = useMemo(() => dateOrderOf(table, fields), [table, fields]);
  const dateOrder = provenOrder ?? match.dateOrder;

  // A field has one column, so it leaves the one that it had.
  const assign = (column, field) =>
    setMatch({
      ...match,
      fields: fields.map((other, index) => {
        if (index === column) return field;
        return other === field ? null : other;
      }),
    });
  const obstacle =
    (table.rows.length > MAX_IMPORT_ROWS && t('errors.too_many_rows', { max: MAX_IMPORT_ROWS })) ||
    (!fields.includes('full_name') && t('import.columns.nameNeeded')) ||
    (!dateOrder && t('import.columns.dateOrderNeeded'));

  return (
    <Sheet
      title={t('import.columns.title')}
      subtitle={source.name}
      onClose={onClose}
      footer={
        <>
          {obstacle && <Notice role="alert" tone="warning" text={obstacle} />}
          <Button
            label={t('import.columns.confirm')}
            disabled={Boolean(obstacle)}
            onPress={() => onConfirm({ ...match, dateOrder })}
          />
        </>
      }
    >
      {source.tables.length > 1 && (
        <Choices
          label={t('import.columns.sheet')}
          options={source.tables.map(({ sheet }, value) => ({ value, label: sheet }))}
          value={source.tables.indexOf(table)}
          onChange={(index) => setMatch(matchOf(source.tables[index]))}
        />
      )}
      {!provenOrder && (
        <Choices
          label={t('import.columns.dateOrder')}
          options={['dayFirst', 'monthFirst'].map((value) => ({
            value,
            label: t(`import.columns.${value}`),
          }))}
          value={dateOrder}
          onChange={(order) => setMatch({ ...match, dateOrder: order })}
        />
      )}
      <Menu title={t('import.columns.headings', { line: table.line, count: table.rows.length })}>
        {fields.map((field, column) => (
          <ColumnRow
            key={column}
            table={table}
            column={column}
            field={field}
            onChange={(chosen) => assign(column, chosen)}
          />
        ))}
      </Menu>
    </Sheet>
  );
};

export default ColumnsSheet;
