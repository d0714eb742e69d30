import { letter } from '../common/letter.js';
import { invoiceItem } from '../invoices/parts.js';

// Mail queued by release 1.0.0 has no dossier id, and holds one item of post, with no kind.
const linkTo = ({ id }) => ['domiciliation', id].filter(Boolean).join('/');

const dossierLetter = (t, key, data, parts) =>
  letter(t, key, data, { link: linkTo(data), ...parts });

const postLetter = (key) => (data, t) => {
  const items = (data.items ?? [data]).map(({ kind = 'letter', sender, note }) => ({
    title: t(`post.kinds.${kind}`),
    lines: [sender && t('post.sender', { sender }), note].filter(Boolean),
  }));
  return dossierLetter(t, key, { ...data, count: items.length }, { items });
};

export default {
  file_received: (data, t) =>
    letter(t, `fileReceived.${data.step}`, data, { link: `staff/${linkTo(data)}` }),
  file_decided: (data, t) => dossierLetter(t, `file.${data.status}`, data, { quote: data.reason }),
  file_suspended: (data, t) =>
    dossierLetter(t, 'file.suspended', data, {
      items: [invoiceItem(data.invoice, t)],
      pdf: { invoiceId: data.invoice.id },
    }),
  file_termination: (data, t) =>
    dossierLetter(t, data.ends_on ? 'file.leaving' : 'file.staying', data),
  id_requested: (data, t) => dossierLetter(t, 'idRequested', data),
  post_received: postLetter('post'),
  post_withdrawn: postLetter('postWithdrawn'),
  client_invited: (data, t) =>
    letter(t, 'invitation', data, {
      link: 'sign-up',
      items: data.companies.map((title) => ({ title, lines: [t('invitation.company')] })),
    }),
};
