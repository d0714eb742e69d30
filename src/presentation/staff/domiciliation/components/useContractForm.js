import { useState } from 'react';
import { mixed, object } from 'yup';

import { useEditForm } from '../../../../lib/core/useEditForm';

const blank = () => ({ contract: null });

/**
 * Picks the file of a dossier's contract. The form does not show the stored one, so it keeps to the
 * one that it opened on, and a file that a colleague stores meanwhile is a clash.
 */
export const useContractForm = (file, whenMissing) => {
  const [opened] = useState({ contract_pdf_key: file.contract_pdf_key });
  const schema = object({ contract: mixed().required(whenMissing) });
  return useEditForm(schema, opened, blank, `domiciliation-contract:${file.id}`);
};
