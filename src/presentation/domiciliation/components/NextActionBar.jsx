import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import BottomBar from '../../../components/layout/BottomBar';
import { nextStepOf } from '../steps/steps';

/** The one thing that the file is waiting for from its client, if there is one. */
const NextActionBar = ({ file }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [late] = file.late_invoices;
  const bar = (label, route, params = { fileId: file.id }) => (
    <BottomBar>
      <Button label={label} onPress={() => navigation.navigate(route, params)} />
    </BottomBar>
  );

  if (file.can_edit) return bar(t(`domiciliation.resume.${file.status}`), nextStepOf(file).route);
  if (file.can_sign) return bar(t('domiciliation.signing.read'), 'DomiciliationContract');
  if (late)
    return bar(t('domiciliation.pay', { invoice: late.number }), 'Invoice', { invoiceId: late.id });
  return null;
};

export default NextActionBar;
