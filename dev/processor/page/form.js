const form = document.querySelector('form');

const isFuture = (text) => {
  const [, month, year] = /^(0[1-9]|1[0-2])\/(\d\d)$/.exec(text) ?? [];
  return new Date(2000 + Number(year), Number(month)) > new Date();
};

const FIELDS = {
  number: {
    format: (digits) => digits.slice(0, 16).replace(/\d{4}(?=\d)/g, '$& '),
    isValid: (text) => text.length === 19,
  },
  expiry: {
    format: (digits) => digits.slice(0, 4).replace(/^\d\d(?=\d)/, '$&/'),
    isValid: isFuture,
  },
  code: { format: (digits) => digits.slice(0, 3), isValid: (text) => text.length === 3 },
};
const inputs = Object.keys(FIELDS).map((name) => form.elements[name]);

const fill = (input, text) => {
  input.value = FIELDS[input.name].format(text.replace(/\D/g, ''));
  input.removeAttribute('aria-invalid');
};

form.addEventListener('input', ({ target }) => fill(target, target.value));

form.addEventListener('submit', (event) => {
  const invalid = inputs.filter((input) => !FIELDS[input.name].isValid(input.value));
  if (invalid.length > 0) {
    event.preventDefault();
    invalid.forEach((input) => input.setAttribute('aria-invalid', 'true'));
    invalid[0].focus();
    return;
  }
  const { pay } = form.elements;
  pay.disabled = true;
  pay.textContent = pay.dataset.waiting;
});

for (const button of document.querySelectorAll('[data-card]')) {
  const values = [button.dataset.card, `12${(new Date().getFullYear() + 2) % 100}`, '123'];
  button.addEventListener('click', () =>
    inputs.forEach((input, index) => fill(input, values[index])),
  );
}
