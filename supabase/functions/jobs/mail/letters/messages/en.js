export default {
  attachments_one: 'One attachment is in the app.',
  attachments_other: '{{count}} attachments are in the app.',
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
