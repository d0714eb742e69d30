import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import Card from '../../../../components/cards/Card';
import InfoRow from '../../../../components/cards/InfoRow';
import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import EmptyState from '../../../../components/feedback/EmptyState';
import Notice from '../../../../components/feedback/Notice';
import CheckRow from '../../../../components/inputs/CheckRow';
import BottomBar from '../../../../components/layout/BottomBar';
import ScrollBody from '../../../../components/layout/ScrollBody';
import { useMonthExport } from '../../../../lib/staffExport';
import { formatMoney, formatNumber } from '../../../../utils/format';
import ExportProgress from './ExportProgress';

// The ZIP is made in the phone's memory.
const MAX_PDFS = 3000;
const TABLES = { journal: 'list', entries: 'swap-horizontal', vat: 'calculator' };

const MonthExport = ({ month, query }) => {
  const { t } = useTranslation();
  const summary = query.data;
  const [wantsPdfs, setWantsPdfs] = useState(true);
  const share = useMonthExport(month);
  const pdfCount = summary.invoices + summary.credit_notes;
  const isTooMany = pdfCount > MAX_PDFS;
  const withPdfs = wantsPdfs && !isTooMany;

  if (summary.line_count === 0) {
    return (
      <ScrollBody tabIndex={0} query={query}>
        <EmptyState
          icon="file-tray"
          title={t('accounting.export.empty.title')}
          text={t('accounting.export.empty.text')}
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollBody tabIndex={0} query={query}>
        {Boolean(summary.exported_at) && (
          <Notice
            tone={summary.has_changed ? 'warning' : 'success'}
            title={t('accounting.export.exported', summary)}
            text={t(`accounting.export.${summary.has_changed ? 'changed' : 'unchanged'}`)}
          />
        )}
        <Card>
          <InfoRow label={t('accounting.export.invoices')} value={formatNumber(summary.invoices)} />
          <InfoRow
            label={t('accounting.export.creditNotes')}
            value={formatNumber(summary.credit_notes)}
          />
          <InfoRow label={t('accounting.export.revenue')} value={formatMoney(summary.ht_cents)} />
          <InfoRow
            label={t('accounting.export.received')}
            value={formatMoney(summary.cash_cents)}
          />
        </Card>
        <Menu title={t('accounting.export.inside')}>
          {Object.entries(TABLES).map(([table, icon]) => (
            <MenuRow
              key={table}
              icon={icon}
              label={t(`accounting.export.${table}.title`)}
              detail={t(`accounting.export.${table}.text`)}
            />
          ))}
        </Menu>
        {pdfCount > 0 && (
          <Menu>
            <CheckRow
              label={t('accounting.export.pdfs.title', { count: pdfCount })}
              detail={t(`accounting.export.pdfs.${isTooMany ? 'tooMany' : 'text'}`, {
                max: MAX_PDFS,
              })}
              checked={withPdfs}
              disabled={isTooMany || share.busy}
              onChange={setWantsPdfs}
            />
          </Menu>
        )}
      </ScrollBody>
      <BottomBar>
        {share.busy && share.progress ? (
          <ExportProgress {...share.progress} onStop={share.stop} />
        ) : (
          <ActionButton
            action={share}
            icon="share-outline"
            label={t('accounting.export.action')}
            onPress={() => share.run({ withPdfs })}
          />
        )}
      </BottomBar>
    </>
  );
};

export default MonthExport;
