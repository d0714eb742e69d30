export default {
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
    placed: {
      subject: 'Your stall: {{event_title}}',
      opening: 'The centre has given you spot {{spot_label}} for {{brand_name}}.',
      closing: 'If this is a mistake, reply to this e-mail.',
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
  market: {
    day: '{{start_date, day}}',
    days: '{{start_date, day}} to {{end_date, day}}',
  },
  exhibitorWithdrew: {
    subject: 'Withdrawal: {{brand_name}}, {{event.title}}',
    opening:
      '{{brand_name}} has given up spot {{spot_label}} after the change of dates, and invoice {{invoice.number}} is credited.',
    closing: 'Anything that they had paid waits under Staff, Refunds in Varangue.',
  },
  stallMoved: {
    subject: 'Your spot has changed: {{event.title}}',
    opening:
      'The centre has moved you from spot {{old_label}} to spot {{spot_label}}, at {{price.ht_cents, money}} excl. VAT.',
    closing: 'You can see it on the map in Varangue.',
  },
  stallWithdrawn: {
    subject: 'You have withdrawn: {{event.title}}',
    opening: 'You have given up spot {{spot_label}}, at no cost.',
    closing: 'We hope to see you at another market.',
  },
  eventPostponed: {
    subject: 'New dates: {{event.title}}',
    opening:
      'The centre has changed the dates of this market. You keep your place, and prices stay the same.',
    newDates: 'New dates',
    oldDates: 'Instead of',
    freeExit:
      'If these dates do not suit you, you can withdraw with a full credit before {{free_exit_until, day}} at {{free_exit_until, time}}.',
    closing: 'For any question, reply to this e-mail.',
  },
  eventCancelled: {
    subject: 'Market cancelled: {{event.title}}',
    opening:
      'The centre has cancelled this market, which was to open on {{event.start_date, day}}.',
    closing: 'We are sorry. For any question, reply to this e-mail.',
  },
  eventNote: {
    subject: 'A note to exhibitors: {{event.title}}',
    opening: 'The centre writes to all the exhibitors of this market:',
    closing: 'This note stays on your application in Varangue.',
  },
  spotOffered: {
    subject: 'A spot is free for you: {{event.title}}',
    opening:
      'Your turn has come. Spot {{spot_label}}, at {{price.ht_cents, money}} excl. VAT ({{price.ttc_cents, money}} incl. VAT), is held for you until {{until, day}} at {{until, time}}.',
    closing:
      'Apply or decline in Varangue. After that time it passes to the next in line, and you leave the waiting list.',
  },
  holdEnded: {
    released: {
      subject: 'Your hold has ended: {{event.title}}',
      opening: 'The centre has released the spot that you were holding.',
      closing: 'You can pick a free spot in Varangue.',
    },
    removed: {
      subject: 'You have left the waiting list: {{event.title}}',
      opening: 'The centre has taken you off the waiting list, and no spot is held for you.',
      closing: 'If this is a mistake, reply to this e-mail.',
    },
    blocked: {
      subject: 'The spot offered to you is unavailable: {{event.title}}',
      opening: 'The centre has had to take back the spot that it offered you.',
      closing: 'You keep your place on the waiting list.',
    },
    closed: {
      subject: 'Applications are closed: {{event.title}}',
      opening:
        'The centre has closed this market to applications, so the spot offered to you is no longer held.',
      closing: 'You keep your place on the waiting list in case it opens again.',
    },
  },
};
