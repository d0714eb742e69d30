import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';

const ExpiredIdNotice = ({ file, audience, children }) => {
  const { t } = useTranslation();
  return (
    file.is_id_expired && (
      <Notice
        tone="warning"
        title={t('domiciliation.identity.expired', { day: file.id_expires_on })}
        text={t(`domiciliation.identity.${audience}`)}
      >
        {children}
      </Notice>
    )
  );
};

export default ExpiredIdNotice;
