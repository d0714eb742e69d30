export default {
  invoice: {
    title: 'Invoice {{number}}: {{total_ttc_cents, money}} incl. VAT',
    due: 'Due on {{due_date, date}}',
    paid: 'Paid on {{paid_at, date}}',
    reference: 'Payment reference: {{reference}}',
    voided: 'A credit note cancels invoice {{number}}: there is nothing to pay.',
    refunded:
      'A credit note cancels invoice {{number}}, and the centre will refund {{total_ttc_cents, money}}.',
  },
  issued: {
    subject: 'Invoice {{number}}',
    opening: 'The centre has issued you an invoice.',
    closing: 'You will find it under Invoices in Varangue.',
  },
  paid: {
    subject: 'Payment received: invoice {{number}}',
    opening: 'Thank you, your payment has arrived.',
    closing: 'The invoice stays under Invoices in Varangue.',
  },
  overdue: {
    subject: 'Invoice {{number}} is overdue',
    opening: 'This invoice is past its due date.',
    closing: 'Pay it under Invoices in Varangue. If you have just paid, ignore this message.',
  },
};
