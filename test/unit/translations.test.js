import { readdirSync, readFileSync } from 'node:fs';

import en from '../../src/i18n/en';
import fr from '../../src/i18n/fr';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const keysOf = (language) =>
  [...new Set(flatten(language).map(([key]) => key.replace(/_(zero|one|other)$/, '')))].sort();

const found = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(jsx?|sql)$/.test(file))
    .flatMap((file) =>
      [...readFileSync(`${folder}/${file}`, 'utf8').matchAll(pattern)].map((match) => match[1]),
    );

const errorCodes = keysOf(en).flatMap((key) => /^\w+\.errors\.(\w+)$/.exec(key)?.[1] ?? []);

test('French and English have the same keys', () => {
  expect(keysOf(fr)).toEqual(keysOf(en));
});

test('every key that the app names exists', () => {
  const known = new Set([
    ...keysOf(en),
    ...errorCodes.map((code) => `errors.${code}`),
    'common.formats.dates',
  ]);
  expect(found('src', /\b(?:t|message)\(\s*'([\w.]+)'/g).filter((key) => !known.has(key))).toEqual(
    [],
  );
});

test('every refusal has one wording', () => {
  const codes = [
    ...found('supabase', /(?:refuse\(|Refusal\(\s*\d+,)\s*'(\w+)'/g),
    ...found('src', /(?:refuse|AppError)\(\s*'(\w+)'/g),
  ];
  expect(codes.filter((code) => errorCodes.filter((known) => known === code).length !== 1)).toEqual(
    [],
  );
});

test('French punctuation never starts a line', () => {
  expect(flatten(fr).filter(([, words]) => / [:;?!»]|« /.test(words))).toEqual([]);
});
