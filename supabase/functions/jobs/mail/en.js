export default {
  greeting: 'Hello {{name}},',
  teamGreeting: 'Hello,',
  slot: '{{date, day}}, {{starts_at, time}}–{{ends_at, time}}',
  cancelUntil: 'Free cancellation until {{cancel_until, date}} at {{cancel_until, time}}',
  cannotCancel: 'Starts within 48 hours: cannot be cancelled',
  attachments_one: 'One attachment is in the app.',
  attachments_other: '{{count}} attachments are in the app.',
  invoice: {
    title: 'Invoice {{number}}: {{total_ttc_cents, money}} incl. VAT',
    due: 'Due on {{due_date, date}}',
    paid: 'Paid on {{paid_at, date}}',
    reference: 'Payment reference: {{reference}}',
    voided: 'A credit note cancels invoice {{number}}: there is nothing to pay.',
    refunded:
      'A credit note cancels invoice {{number}}, and the centre will refund {{total_ttc_cents, money}}.',
  },
  booked: {
    subject_one: 'Booking confirmed: {{room.name}}, {{date, date}}',
    subject_other: '{{count}} bookings confirmed: {{room.name}}',
    opening_one: 'Your room is booked.',
    opening_other: 'Your room is booked on these {{count}} dates.',
    closing: 'Times are Réunion times. You will find the details under Bookings in Varangue.',
  },
  cancelled: {
    subject: 'Booking cancelled: {{room.name}}, {{date, date}}',
    opening: 'This booking is cancelled.',
    closing: 'You can book another slot in Varangue.',
  },
  applicationReceived: {
    subject: 'New application: {{brand_name}}, {{event_title}}',
    opening: '{{client_name}} has applied for spot {{spot_label}}.',
    closing: 'Decide under Staff, Applications in Varangue.',
  },
  application: {
    accepted: {
      subject: 'Application accepted: {{event_title}}',
      opening: 'Spot {{spot_label}} is yours.',
      closing: 'You will find its invoice under Invoices in Varangue.',
    },
    rejected: {
      subject: 'Application declined: {{event_title}}',
      opening: 'The centre could not accept your application for spot {{spot_label}}.',
      closing: 'You can apply again in Varangue while the event is open.',
    },
    cancelled: {
      subject: 'Stall cancelled: {{event_title}}',
      opening: 'The centre has cancelled your stall at spot {{spot_label}}.',
      closing: 'For any question, write to the team under Messages in Varangue.',
    },
  },
  fileReceived: {
    submitted: {
      subject: 'New domiciliation file: {{legal_name}}',
      opening: '{{client_name}} has submitted a file for {{legal_name}}.',
      closing: 'Review it under Staff, Domiciliation in Varangue.',
    },
    signed: {
      subject: 'Contract signed: {{legal_name}}',
      opening: '{{client_name}} has signed the contract of {{legal_name}}.',
      closing: 'Activate it under Staff, Domiciliation in Varangue.',
    },
    notice: {
      subject: 'Notice given: {{legal_name}}',
      opening: '{{client_name}} has given notice on the contract of {{legal_name}}.',
      closing: 'Its last day is shown under Staff, Domiciliation in Varangue.',
    },
  },
  file: {
    approved: {
      subject: 'Your contract is ready to sign: {{legal_name}}',
      opening: 'The centre has approved the file of {{legal_name}}.',
      closing: 'Read and sign the contract under Domiciliation in Varangue.',
    },
    rejected: {
      subject: 'Your file needs a correction: {{legal_name}}',
      opening: 'The centre could not approve the file of {{legal_name}}.',
      closing: 'Correct it and submit it again under Domiciliation in Varangue.',
    },
    active: {
      subject: 'Domiciliation active: {{legal_name}}',
      opening: '{{legal_name}} is now domiciled at the centre.',
      closing: 'Your certificate and signed contract are under Domiciliation in Varangue.',
    },
    suspended: {
      subject: 'Domiciliation suspended: {{legal_name}}',
      opening: 'The service is suspended because this invoice is more than 15 days late.',
      closing: 'Pay what is late under Invoices in Varangue, and it resumes at once.',
    },
    ended: {
      subject: 'Domiciliation ended: {{legal_name}}',
      opening: '{{legal_name}} is no longer domiciled at the centre.',
      closing: 'Remember to register the company’s new address.',
    },
  },
  post: {
    subject: 'Post for {{legal_name}}',
    opening: 'Post from {{sender}} has arrived for {{legal_name}}.',
    closing: 'You can collect it at the front desk.',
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
  thread: {
    complaint: {
      subject: 'New complaint: {{subject}}',
      opening: '{{author_name}} has made a complaint.',
      closing: 'Reply under Staff, Inbox in Varangue.',
    },
    message: {
      subject: 'New message: {{subject}}',
      opening: '{{author_name}} has written to the team.',
      closing: 'Reply under Staff, Inbox in Varangue.',
    },
  },
  reply: {
    subject: 'Reply from the centre: {{subject}}',
    opening: '{{author_name}} has replied to you.',
    closing: 'To answer, open Messages in Varangue.',
  },
};
