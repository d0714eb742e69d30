import { letter } from '../common/letter.js';

const messageLetter = (key, data, t) =>
  letter(
    t,
    key,
    { ...data, context: data.by_mail ? 'byMail' : undefined },
    {
      quote: data.body,
      note: data.attachment_count > 0 && t('attachments', { count: data.attachment_count }),
      link: data.thread_id && !data.by_mail ? `messages/${data.thread_id}` : undefined,
    },
  );

export default {
  thread_opened: (data, t) => messageLetter(`thread.${data.type}`, data, t),
  client_reply: (data, t) => messageLetter('clientReply', data, t),
  staff_message: (data, t) => messageLetter('staffMessage', data, t),
  staff_reply: (data, t) => messageLetter('reply', data, t),
};
