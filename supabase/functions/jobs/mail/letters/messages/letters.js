import { letter } from '../common/letter.js';

const messageLetter = (key, data, t) =>
  letter(t, key, data, {
    quote: data.body,
    note: data.attachment_count > 0 && t('attachments', { count: data.attachment_count }),
  });

export default {
  thread_opened: (data, t) => messageLetter(`thread.${data.type}`, data, t),
  staff_reply: (data, t) => messageLetter('reply', data, t),
};
