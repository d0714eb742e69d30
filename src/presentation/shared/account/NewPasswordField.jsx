import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Tag from '../../../components/pills/Tag';
import { PASSWORD_CHECKS } from '../../../lib/authRules';
import PasswordField from './PasswordField';

/** The form's `password`, with each part of the rule ticked as it is met. */
const NewPasswordField = ({ form, ...props }) => {
  const { t } = useTranslation();
  const password = useWatch({ control: form.control, name: 'password' });
  return (
    <Stack gap="sm">
      <PasswordField form={form} autoComplete="new-password" {...props} />
      <Row wrap gap="xs">
        {Object.entries(PASSWORD_CHECKS).map(([name, check]) => {
          const isMet = check(password);
          const rule = t(`auth.password.checks.${name}`);
          return (
            <View
              key={name}
              accessible
              role="img"
              aria-label={t(isMet ? 'auth.password.met' : 'auth.password.unmet', { rule })}
            >
              <Tag
                label={rule}
                icon={isMet ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isMet ? 'success' : 'neutral'}
              />
            </View>
          );
        })}
      </Row>
    </Stack>
  );
};

export default NewPasswordField;
