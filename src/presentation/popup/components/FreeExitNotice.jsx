import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';

const FreeExitNotice = ({ application: { free_exit_until: until } }) => {
  const { t } = useTranslation();
  return (
    Boolean(until) && (
      <Notice
        tone="warning"
        icon="calendar"
        title={t('popup.page.postponed')}
        text={t('popup.page.freeExit', { at: until })}
      />
    )
  );
};

export default FreeExitNotice;
