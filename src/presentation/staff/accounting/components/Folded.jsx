import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';

const SHOWN_AT_FIRST = 6;

/** The first few of its children, and a button for the rest. */
const Folded = ({ children }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hidden = isOpen ? 0 : Math.max(children.length - SHOWN_AT_FIRST, 0);
  return (
    <>
      {children.slice(0, children.length - hidden)}
      {hidden > 0 && (
        <Button
          variant="link"
          label={t('accounting.figures.more', { count: hidden })}
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  );
};

export default Folded;
