import { errorDetail, errorMessage, mayBeDone } from '../../lib/core/errors';
import Notice from './Notice';
import { useAnnouncement } from './useAnnouncement';

const ErrorNotice = ({ error }) => {
  const text = error && errorMessage(error);
  useAnnouncement(text);
  return text ? (
    <Notice
      role="alert"
      tone={mayBeDone(error) ? 'warning' : 'danger'}
      title={text}
      text={errorDetail(error)}
    />
  ) : null;
};

export default ErrorNotice;
