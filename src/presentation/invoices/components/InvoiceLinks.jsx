import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Stack from '../../../components/layout/Stack';
import { colors } from '../../../constants/theme';
import { useAction } from '../../../lib/core/useAction';
import { invoicePdf } from '../../../lib/invoices';
import { kindOf } from '../../shared/invoices/invoiceKinds';

/** The PDFs, and what the invoice is for. */
const InvoiceLinks = ({ invoice }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { look, route, staffRoute = route, param } = kindOf(invoice);
  const creditNote = invoice.credit_note;

  const openPdf = useAction((number) => invoicePdf(invoice.id, number === creditNote?.number), {
    refresh: false,
    onSuccess: ({ key }, name) => navigation.navigate('FileViewer', { fileKey: key, name }),
  });

  const pdfRow = (label, { number }) => (
    <MenuRow
      icon="document-text"
      label={label}
      detail={t('invoices.detail.pdf', { number })}
      disabled={openPdf.offline}
      trailing={
        openPdf.busy &&
        openPdf.input === number && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        )
      }
      onPress={() => openPdf.run(number)}
    />
  );

  return (
    <Stack gap="sm">
      <Menu>
        {pdfRow(t('invoices.detail.openInvoice'), invoice)}
        {creditNote && pdfRow(t('invoices.detail.openCreditNote'), creditNote)}
        {Boolean(invoice.replaced_by) && (
          <MenuRow
            icon="repeat"
            label={t('invoices.detail.replacement')}
            detail={invoice.replacement_number}
            onPress={() => navigation.push('Invoice', { invoiceId: invoice.replaced_by })}
          />
        )}
        {Boolean(invoice.subject_id && route) && (
          <MenuRow
            {...look}
            label={t(`invoices.detail.subject.${invoice.kind}`)}
            onPress={() =>
              navigation.navigate(invoice.is_mine ? route : staffRoute, {
                [param]: invoice.subject_id,
              })
            }
          />
        )}
      </Menu>
      <ErrorNotice error={openPdf.error} />
    </Stack>
  );
};

export default InvoiceLinks;
