import { useTranslation } from 'react-i18next';

import TextField from '../../../components/inputs/TextField';

/** The form's `email`, marked as the name under which iOS keeps the password. */
const EmailField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      kind="email"
      label={t('auth.email')}
      textContentType="username"
      {...props}
    />
  );
};

export default EmailField;
