import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import TextField from '../../../components/inputs/TextField';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import { space, typography } from '../../../constants/theme';
import AuthFrame from './AuthFrame';
import ResendCode from './ResendCode';
import StepTitle from './StepTitle';

/** A screen that asks for the form's `code`, just sent to `email`. Other props go to its field. */
const CodeStep = ({ title, email, resend, children, ...field }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A link can open this screen without an address.
  useEffect(() => {
    if (!email) navigation.popTo('SignIn');
  }, [email, navigation]);

  return (
    <AuthFrame roof={<StepTitle title={title} />}>
      <Row>
        <IconBadge icon="mail-unread-outline" size="lg" />
        <Stack gap="xxs" fill>
          <Text color="secondary">{t('auth.code.sentTo')}</Text>
          <Text variant="cardTitle">{email}</Text>
        </Stack>
      </Row>
      <TextField
        name="code"
        kind="digits"
        label={t('auth.code.label')}
        autoComplete="one-time-code"
        style={styles.code}
        {...field}
      />
      {children}
      <ResendCode send={() => resend(email)} />
    </AuthFrame>
  );
};

const styles = StyleSheet.create({
  code: { ...typography.amount, letterSpacing: space.sm, textAlign: 'center' },
});

export default CodeStep;
