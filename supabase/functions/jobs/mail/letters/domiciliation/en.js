export default {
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
};
