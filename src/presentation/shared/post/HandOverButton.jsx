import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import HandOverDialog from './HandOverDialog';

/** Hands over all of a company's waiting post, when that is more than one item. */
const HandOverButton = ({ company }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const count = company.waiting_ids.length;
  return (
    <>
      {count > 1 && (
        <Button
          small
          variant="secondary"
          icon="file-tray-full-outline"
          label={t('post.handOver.action', { total: count })}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && <HandOverDialog company={company} onClose={() => setAsking(false)} />}
    </>
  );
};

export default HandOverButton;
