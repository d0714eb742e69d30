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
    withdrawn: {
      subject: 'Notice withdrawn: {{legal_name}}',
      opening: '{{client_name}} is keeping the contract of {{legal_name}}.',
      closing: 'It goes on renewing, and you have nothing to do.',
    },
    resubmitted: {
      subject: 'Corrected domiciliation file: {{legal_name}}',
      opening: '{{client_name}} has sent the rejected file of {{legal_name}} again.',
      closing: 'See what is new under Staff, Domiciliation in Varangue.',
    },
    id: {
      subject: 'New ID document: {{legal_name}}',
      opening: '{{client_name}} has sent an ID document for {{legal_name}}.',
      closing: 'Check it under Staff, Domiciliation in Varangue.',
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
    cancelled: {
      subject: 'Domiciliation cancelled: {{legal_name}}',
      opening: 'The centre has ended the contract of {{legal_name}} before it began.',
      closing: 'Nothing was invoiced, and the company cannot use the centre’s address.',
    },
    leaving: {
      subject: 'Your notice is recorded: {{legal_name}}',
      opening:
        'The domiciliation of {{legal_name}} will end on {{ends_on, date}}, and is invoiced until then.',
      closing: 'The company will need a new address from the next day.',
    },
    staying: {
      subject: 'Your notice is withdrawn: {{legal_name}}',
      opening: '{{legal_name}} stays domiciled at the centre.',
      closing: 'The contract goes on renewing, at the same price.',
    },
  },
  idRequested: {
    subject: 'Please send a new ID document: {{legal_name}}',
    opening:
      'The manager’s ID document that the centre holds for {{legal_name}} expired on {{expired_on, date}}. The law requires the centre to keep a valid one.',
    closing: 'Send the new one under Domiciliation in Varangue, or bring it to the front desk.',
  },
  post: {
    subject: 'Post for {{legal_name}}',
    opening_one: 'One item has arrived for {{legal_name}}.',
    opening_other: '{{count}} items have arrived for {{legal_name}}.',
    closing: 'You can collect your post at the front desk.',
    sender: 'From: {{sender}}',
    kinds: {
      letter: 'Letter',
      registered: 'Registered letter',
      parcel: 'Parcel',
    },
  },
  postWithdrawn: {
    subject: 'Correction about the post of {{legal_name}}',
    opening: 'We announced this item to you by mistake.',
    closing: 'You do not need to collect it. Any other post is still waiting for you.',
  },
  invitation: {
    subject: '{{centre_name}} invites you to Varangue',
    opening:
      'Varangue is the centre’s app. You can use it to book a room, find your invoices and write to the team.',
    company: 'Its contract carries on unchanged. Its post and its certificate are in the app.',
    closing: 'Create your account with the address {{email}}, and you will find it all in place.',
  },
};
