import { useTranslation } from 'react-i18next';

import TextField from '../../../components/inputs/TextField';

const NameField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('account.details.name')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
};

export default NameField;
