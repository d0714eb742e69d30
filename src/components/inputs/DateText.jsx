import { useTranslation } from 'react-i18next';

import { formatDate } from '../../utils/format';
import Text from '../text/Text';

/** A date field's value in words, or the invitation to choose one. */
const DateText = ({ mode, value }) => {
  const { t } = useTranslation();
  return (
    <Text variant="input" color={value ? 'text' : 'hint'}>
      {dateInWords(mode, value) ?? t('common.choose')}
    </Text>
  );
};

export const dateInWords = (mode, value) =>
  value && mode === 'date' ? formatDate(value) : value || undefined;

export default DateText;
