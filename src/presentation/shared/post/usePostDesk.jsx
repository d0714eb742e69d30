import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../lib/core/useAction';
import { toggleCollected } from '../../../lib/staffPost';
import CorrectPostSheet from './CorrectPostSheet';

/**
 * What staff do to the rows of a company's post, or undefined for a client. Rows keep no state, so
 * their list shows the `sheet`.
 */
export const usePostDesk = (company) => {
  const { t } = useTranslation();
  const [corrected, correct] = useState(null);
  const mark = useAction(toggleCollected, { label: t('post.markCollected') });
  if (!company?.can_hand_over) return undefined;

  const { legal_name, user_id } = company;
  return {
    mark,
    correct,
    sheet: corrected && (
      <CorrectPostSheet
        item={{ ...corrected, legal_name, user_id }}
        onClose={() => correct(null)}
      />
    ),
  };
};
