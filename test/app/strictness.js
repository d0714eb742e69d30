import { format } from 'node:util';

import i18n from '../../src/i18n';

Object.assign(i18n.options, {
  saveMissing: true,
  saveMissingTo: 'current',
  missingKeyHandler: (_languages, _namespace, key, _fallback, _isUpdate, options) => {
    if (options?.defaultValue === undefined) throw new Error(`No translation for ${key}`);
  },
});

// A test that expects a warning puts its own spy on the console.
const warnings = [];
for (const level of ['warn', 'error']) {
  console[level] = (...parts) => warnings.push(new Error(`console.${level}: ${format(...parts)}`));
}

const failOnWarning = () => {
  const [first] = warnings.splice(0);
  if (first) throw first;
};
afterEach(failOnWarning);
afterAll(failOnWarning);
