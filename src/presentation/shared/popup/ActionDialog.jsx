import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/modals/ConfirmDialog';

/** A ConfirmDialog whose title, text, confirm and done are all under the key `words`. */
const ActionDialog = ({ words, values, ...dialog }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t(`${words}.title`, values)}
      text={t(`${words}.text`, values)}
      confirmLabel={t(`${words}.confirm`)}
      done={t(`${words}.done`)}
      {...dialog}
    />
  );
};

export default ActionDialog;
