import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Notice from '../../../../components/feedback/Notice';
import TextField from '../../../../components/inputs/TextField';
import FormSheet from '../../../../components/modals/FormSheet';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useSchemaForm } from '../../../../lib/core/useSchemaForm';
import { blockSpots } from '../../../../lib/staffMap';
import { optionalText } from '../../../../utils/rules';
import { formatLabels } from '../../../shared/popup/wording';

const schema = object({ note: optionalText(MAX_LENGTH.name) });

const BlockSheet = ({ eventId, spots, ...sheet }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(
    schema,
    { note: '' },
    `block-spots:${spots.map(({ id }) => id).sort()}`,
  );
  return (
    <FormSheet
      title={t('popup.block.title', { count: spots.length })}
      subtitle={formatLabels(spots)}
      form={form}
      perform={({ note }) => blockSpots(eventId, spots, note)}
      submitLabel={t('popup.block.confirm')}
      done={t('popup.block.done')}
      {...sheet}
    >
      <Notice tone="neutral" icon="ban" text={t('popup.block.text')} />
      <TextField
        form={form}
        name="note"
        label={t('popup.block.note')}
        hint={t('popup.block.noteHint')}
        optional
      />
    </FormSheet>
  );
};

export default BlockSheet;
