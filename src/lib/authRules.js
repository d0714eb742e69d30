import { string } from 'yup';

import { emailRule, lengthOf, message, REQUIRED } from '../utils/rules';
import { withoutInvisibles } from '../utils/text';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_BYTES = 72;

/** The rule that Auth applies, as set in supabase/config.toml. It counts no accented letter. */
export const PASSWORD_CHECKS = {
  long: (password) => lengthOf(password) >= MIN_PASSWORD_LENGTH,
  letter: (password) => /[a-z]/i.test(password),
  digit: (password) => /\d/.test(password),
};

export const loginRule = () => emailRule().required(REQUIRED);

export const passwordRule = () => string().ensure().required(REQUIRED);

export const newPasswordRule = () =>
  passwordRule()
    .test('strong', message('auth.password.rule'), (password) =>
      Object.values(PASSWORD_CHECKS).every((isMet) => isMet(password)),
    )
    .test(
      'short',
      message('auth.password.tooLong'),
      (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    );

/** Each Supabase project chooses the length of its codes. */
export const codeRule = () =>
  string()
    .transform((typed) => withoutInvisibles(typed).replace(/\s/g, ''))
    .matches(/^\d{6,10}$/, message('auth.code.rule'));
