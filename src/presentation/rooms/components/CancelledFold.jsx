import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';

const CancelledFold = ({ count, isOpen, onToggle }) => {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      icon={isOpen ? 'chevron-up' : 'chevron-down'}
      label={t('rooms.bookings.cancelled', { count })}
      aria-expanded={isOpen}
      onPress={onToggle}
    />
  );
};

export default CancelledFold;
