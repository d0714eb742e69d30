import { useTranslation } from 'react-i18next';

import { MAX_LENGTH } from '../../constants/limits';
import TextField from './TextField';

/** The `reason` of a form, which the client will read. */
const ReasonField = ({ form }) => {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name="reason"
      label={t('common.reason')}
      hint={t('common.reasonHint')}
      counter={MAX_LENGTH.reason}
      multiline
    />
  );
};

export default ReasonField;
