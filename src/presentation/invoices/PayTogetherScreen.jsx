import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import Notice from '../../components/feedback/Notice';
import BottomBar from '../../components/layout/BottomBar';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import QueryList from '../../components/lists/QueryList';
import Text from '../../components/text/Text';
import { idsOf, sumOf, usePayableInvoices } from '../../lib/invoices';
import { useCardPayment } from '../../lib/payments';
import { toggled } from '../../utils/toggled';
import InvoiceTiming from '../shared/invoices/InvoiceTiming';
import OwedCard from '../shared/invoices/OwedCard';
import { invoiceTone } from '../shared/invoices/standing';
import CardPaymentBar from './components/CardPaymentBar';
import InvoiceTick from './components/InvoiceTick';
import PaymentSheet from './components/PaymentSheet';
import Receipt from './components/Receipt';
import TransferBar from './components/TransferBar';

/** One payment for many invoices: all that are owed, or those that `only` lists. */
const PayTogetherScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [untickedIds, setUntickedIds] = useState([]);
  const query = usePayableInvoices({ invoiceIds: route.params?.only?.split(',') });
  const payment = useCardPayment(query);
  const { items = [], by_card: byCard, has_more: hasMore } = query.data ?? {};
  const chosen = items.filter(({ id }) => !untickedIds.includes(id));
  const isAll = chosen.length === items.length;
  const leave = { label: t('invoices.together.leave'), onPress: () => navigation.goBack() };

  if (payment.receipt) {
    return (
      <Screen
        title={t('invoices.together.receipt')}
        footer={
          <BottomBar>
            <Button {...leave} />
          </BottomBar>
        }
      >
        <ScrollBody tabIndex={0}>
          <Receipt receipt={payment.receipt} />
        </ScrollBody>
      </Screen>
    );
  }

  const header = items.length > 0 && (
    <>
      <OwedCard
        label={t('invoices.together.once')}
        owed={{ count: chosen.length, cents: sumOf(chosen, 'balance_cents') }}
      />
      {hasMore && <Notice text={t('invoices.together.more', { count: items.length })} />}
      <Row wrap gap="xs" justify="space-between">
        <Text variant="overline" color="hint" role="heading">
          {t('invoices.title')}
        </Text>
        <Button
          variant="link"
          label={t(isAll ? 'invoices.together.none' : 'invoices.together.all')}
          onPress={() => setUntickedIds(isAll ? idsOf(items) : [])}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('invoices.together.title')}
      footer={
        items.length > 0 &&
        (byCard ? (
          <CardPaymentBar payment={payment} invoices={chosen} />
        ) : (
          <TransferBar invoices={chosen} />
        ))
      }
    >
      <QueryList
        query={query}
        header={header}
        renderItem={(invoice) => (
          <Card stripe={invoiceTone(invoice)}>
            <InvoiceTick
              invoice={invoice}
              checked={chosen.includes(invoice)}
              disabled={payment.start.busy}
              onChange={() => setUntickedIds(toggled(untickedIds, invoice.id))}
            >
              <InvoiceTiming invoice={invoice} variant="caption" />
            </InvoiceTick>
          </Card>
        )}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('invoices.empty.unpaid.title'),
          text: t('invoices.empty.unpaid.text'),
          action: leave,
        }}
      />
      {Boolean(payment.sheetUrl) && (
        <PaymentSheet
          payment={payment}
          subtitle={t('invoices.owed.count', { count: chosen.length })}
        />
      )}
    </Screen>
  );
};

export default PayTogetherScreen;
