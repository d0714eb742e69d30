export default {
  invoice: {
    title: 'Invoice {{number}}: {{total_ttc_cents, money}} incl. VAT',
    due: 'Due on {{due_date, date}}',
    paid: 'Paid on {{paid_at, date}}',
    free: 'There is nothing to pay.',
    carried: 'Your payment is carried over to it: there is nothing left to pay.',
    carriedReversed: 'A payment that the invoice shows as carried over has since been cancelled.',
    partPaid: 'Already paid: {{paid_cents, money}}. Left to pay: {{balance_cents, money}}.',
    refundOwed: 'The centre will refund {{cents, money}}.',
    reference: 'Payment reference: {{reference}}',
    transfer: 'To pay by transfer, quote the invoice number and use IBAN {{iban}}.',
    voided: 'A credit note cancels invoice {{number}}: there is nothing to pay.',
    refunded:
      'A credit note cancels invoice {{number}}, and the centre will refund {{cents, money}}.',
  },
  issued: {
    subject: 'Invoice {{number}}',
    opening: 'The centre has issued you an invoice.',
    closing: 'You will find it under Invoices in Varangue.',
  },
  invoiceVoided: {
    subject: 'Invoice {{number}} is cancelled',
    opening: 'The centre has cancelled this invoice.',
    replaced: 'Another invoice replaces it.',
    closing: 'You will find the credit note under Invoices in Varangue.',
  },
  paid: {
    subject_one: 'Payment received: invoice {{number}}',
    subject_other: 'Payment received: {{count}} invoices',
    opening: 'Thank you, your payment of {{amount_cents, money}} arrived on {{paid_at, date}}.',
    share: 'Invoice {{number}}: {{share_cents, money}}',
    settled: 'Paid in full',
    left: 'Left to pay: {{balance_cents, money}}',
    notDue: '{{cents, money}} was not due, and the centre will refund it.',
    closing: 'Your invoices stay under Invoices in Varangue.',
  },
  paymentReversed: {
    subject: 'A payment of {{amount_cents, money}} is cancelled',
    opening:
      'The centre has cancelled the payment of {{amount_cents, money}} that it had recorded for {{paid_at, date}}.',
    closing: 'If you think that this is a mistake, reply to this message.',
  },
  refundMade: {
    subject: 'Refund of {{cents, money}}',
    opening: 'The centre has refunded you {{cents, money}}.',
    by: {
      card: '{{amount_cents, money}} to your card, on {{refunded_at, date}}',
      transfer: '{{amount_cents, money}} by transfer, on {{refunded_at, date}}',
      cheque: '{{amount_cents, money}} by cheque, on {{refunded_at, date}}',
      cash: '{{amount_cents, money}} in cash, on {{refunded_at, date}}',
    },
    for: 'Invoice {{invoice_number}}: {{label}}',
    closing: 'A bank may take a few days to show a refund.',
  },
  overdue: {
    subject_one: 'Invoice {{number}} is overdue',
    subject_other: '{{count}} invoices are overdue',
    opening_one: 'This invoice is past its due date.',
    opening_other: 'These invoices are past their due dates. They leave {{cents, money}} to pay.',
    suspension: 'Without payment, your domiciliation will be suspended on {{day, date}}.',
    closing:
      'You can see what you owe under Invoices in Varangue. If you have just paid, ignore this message.',
  },
  referenceReused: {
    subject: 'A card payment could not be recorded: invoice {{invoice.number}}',
    opening:
      'The card processor reported a payment of {{amount_cents, money}} from {{buyer_name}}, under the reference {{reference}}. Another payment already has that reference, so this one was refused.',
    closing:
      'The client may have been charged. Ask whoever runs your payment adapter to send the payment notice again with its own reference.',
  },
};
