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
};
