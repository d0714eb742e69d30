import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import TextField from '../../../components/inputs/TextField';

const PasswordField = (props) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      name="password"
      label={t('auth.password.label')}
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="plain"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
