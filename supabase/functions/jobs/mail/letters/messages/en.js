const TO_STAFF = { closing: 'Reply under Staff, Inbox in Varangue.' };
const TO_CLIENT = {
  closing: 'To answer, open Messages in Varangue.',
  closing_byMail: 'To answer, reply to this e-mail or call the centre.',
};

export default {
  attachments_one: 'One attachment is in the app.',
  attachments_other: '{{count}} attachments are in the app.',
  thread: {
    complaint: {
      subject: 'New complaint: {{subject}}',
      opening: '{{author_name}} has made a complaint.',
      ...TO_STAFF,
    },
    message: {
      subject: 'New message: {{subject}}',
      opening: '{{author_name}} has written to the team.',
      ...TO_STAFF,
    },
  },
  clientReply: {
    subject: 'New reply: {{subject}}',
    opening: '{{author_name}} has written again.',
    ...TO_STAFF,
  },
  staffMessage: {
    subject: 'Message from the centre: {{subject}}',
    opening: '{{author_name}} has written to you.',
    ...TO_CLIENT,
  },
  reply: {
    subject: 'Reply from the centre: {{subject}}',
    opening: '{{author_name}} has replied to you.',
    ...TO_CLIENT,
  },
};
