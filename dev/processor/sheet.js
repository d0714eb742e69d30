import { readFileSync } from 'node:fs';

import { TEST_CARDS } from './cards.js';
import { WORDS } from './words.js';

const MARKS = {
  paid: 'M6 12.5l4 4 8-9',
  declined: 'M7 7l10 10M17 7L7 17',
  timedOut: 'M12 7v5l3 2M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0',
  cancelled: 'M7 12h10',
};
const PADLOCK = 'M8 11V8a4 4 0 0 1 8 0v3M6 11h12v9H6z';

const asset = (name) => readFileSync(`dev/processor/page/${name}`, 'utf8');

const icon = (path) => `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;

const field = (words, name, placeholder) => `
  <div class="field ${name}">
    <label for="${name}">${words[name]}</label>
    <input id="${name}" name="${name}" inputmode="numeric" autocomplete="off"
      placeholder="${placeholder}" aria-describedby="${name}-error">
    <p id="${name}-error" role="alert">${words.invalid[name]}</p>
  </div>`;

const testCard = (words, kind) =>
  `<button type="button" data-card="${TEST_CARDS[kind]}">${words.cards[kind]}</button>`;

const form = (words, { amountCents, currency }) => {
  const amount = (amountCents / 100).toLocaleString(words.locale, { style: 'currency', currency });
  const testCards = Object.keys(TEST_CARDS).map((kind) => testCard(words, kind));
  return `
    <header>
      <h1>${words.amount}<strong>${amount}</strong></h1>
      <span>${words.testMode}</span>
    </header>
    <form method="post" novalidate>
      ${field(words, 'number', '1234 1234 1234 1234')}
      ${field(words, 'expiry', words.expiryHint)}
      ${field(words, 'code', '123')}
      <button name="pay" data-waiting="${words.waiting}">${icon(PADLOCK)}${words.pay} ${amount}</button>
    </form>
    <aside><h2>${words.testCards}</h2>${testCards.join('')}</aside>
    <script type="module">${asset('form.js')}</script>`;
};

const ending = (words, { state }) => {
  const [title, text] = words.endings[state];
  return `<section class="${state}" role="status">${icon(MARKS[state])}<h1>${title}</h1><p>${text}</p></section>`;
};

export const renderSheet = (session = { state: 'cancelled', language: 'fr' }) => {
  const words = WORDS[session.language];
  return `<!doctype html>
    <html lang="${session.language}">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${words.title}</title>
      <style>${asset('style.css')}</style>
      <main>${(session.state === 'open' ? form : ending)(words, session)}</main>
    </html>`;
};
