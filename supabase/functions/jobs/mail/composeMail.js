import i18next from 'npm:i18next@26.7.2';
import Mustache from 'npm:mustache@4.2.0';
import addressparser from 'npm:nodemailer@11.4.4/lib/addressparser';

import { formatDate, formatMoney, formatPhone, formatTime } from '../../_shared/format.js';
import { HTML, TEXT } from './layout.js';
import { letters, resources } from './letters/index.js';

i18next.init({
  resources,
  initAsync: false,
  parseMissingKeyHandler: (key, fallback) => {
    if (fallback === undefined) throw new Error(`No words for ${key}`);
    return fallback;
  },
  // The HTML layout escapes every value itself.
  interpolation: { escapeValue: false },
});

const { formatter } = i18next.services;
formatter.add('money', (cents, language) => formatMoney(cents, language));
formatter.add('date', (value, language) => formatDate(value, language));
formatter.add('day', (value, language) => formatDate(value, language, 'full'));
formatter.add('phone', (phone) => formatPhone(phone));
formatter.add('time', (value, language) => formatTime(value, language));

const oneLine = (text) => text.replace(/[\r\n]+/g, ' ');

/** A row of the outbox as a message for nodemailer, with the `pdf` that it should carry. */
export const composeMail = (mail, from, appUrl) => {
  const { id, language, kind, data, centre, recipient_name: name } = mail;
  const t = i18next.getFixedT(language);
  const letter = letters[kind](data, t);
  const needsAccount = mail.lacks_login && ![undefined, 'sign-up'].includes(letter.link);
  const view = {
    ...letter,
    language,
    centreName: centre.name,
    greeting: name ? t('greeting', { name }) : t('teamGreeting'),
    quote: letter.quote && { lines: letter.quote.split(/\r?\n/) },
    closing: [...letter.closing, needsAccount && t('signUpFirst')].filter(Boolean),
    button: appUrl &&
      letter.link !== undefined && {
        label: t('open'),
        url: `${appUrl.replace(/\/$/, '')}/${letter.link}`,
      },
    contacts: [
      centre.address?.replaceAll('\n', ', '),
      centre.phone && formatPhone(centre.phone),
      centre.email,
    ].filter(Boolean),
  };
  const [sender] = addressparser(from);

  return {
    // The same on every try, so a mailbox can drop a repeat.
    messageId: `<${id}@${sender.address.split('@').pop()}>`,
    from: { name: sender.name || oneLine(centre.name), address: sender.address },
    to: { address: mail.recipient },
    replyTo: centre.email && { address: centre.email },
    headers: { 'Auto-Submitted': 'auto-generated' },
    subject: oneLine(letter.subject),
    text: Mustache.render(TEXT, view, {}, { escape: String }),
    html: Mustache.render(HTML, view),
    attachments: letter.attachments || [],
    pdf: letter.pdf,
  };
};
