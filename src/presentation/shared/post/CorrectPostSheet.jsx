import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { boolean, string } from 'yup';

import Button from '../../../components/buttons/Button';
import CheckField from '../../../components/inputs/CheckField';
import ChoiceField from '../../../components/inputs/ChoiceField';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import FormSheet from '../../../components/modals/FormSheet';
import { useEditForm } from '../../../lib/core/useEditForm';
import { correctPost, removePost } from '../../../lib/staffPost';
import { wordFor } from '../../../utils/codes';
import PostFields, { postSchema } from './PostFields';
import { POST_ICONS } from './postKinds';

const schema = postSchema.shape({ kind: string(), keepsPhoto: boolean() });

const kindInWords = (kind) => wordFor('post.kinds', kind);

const valuesOf = ({ kind, sender, note, photo_key: photoKey }) => ({
  kind,
  sender: sender ?? '',
  note: note ?? '',
  photo: null,
  keepsPhoto: Boolean(photoKey),
});

const CorrectPostSheet = ({ item, onClose }) => {
  const { t } = useTranslation();
  const [isRemoving, setRemoving] = useState(false);
  const form = useEditForm(schema, item, valuesOf, `post:${item.id}`, {
    describe: { kind: kindInWords },
  });

  return (
    <FormSheet
      title={t('post.correct.title')}
      subtitle={item.legal_name}
      form={form}
      perform={(entry, write) => correctPost(item, entry, write)}
      done={t('post.correct.done')}
      onClose={onClose}
    >
      {(save) => (
        <>
          <ChoiceField
            form={form}
            name="kind"
            label={t('post.kind')}
            options={Object.keys(POST_ICONS).map((value) => ({ value, label: kindInWords(value) }))}
          />
          <PostFields form={form} uploading={save.busy}>
            {Boolean(item.photo_key) && (
              <CheckField form={form} name="keepsPhoto" label={t('post.keepPhoto')} />
            )}
          </PostFields>
          <Button
            small
            variant="danger"
            icon="trash-outline"
            label={t('post.remove.action')}
            onPress={() => setRemoving(true)}
          />
          {isRemoving && (
            <ConfirmDialog
              icon="trash-outline"
              title={t('post.remove.title')}
              text={t('post.remove.text', { name: item.legal_name })}
              confirmLabel={t('post.remove.confirm')}
              writeKey={`post-removal:${item.id}`}
              perform={(write) => removePost(item, write)}
              done={t('post.remove.done')}
              onDone={() => {
                form.discard();
                onClose();
              }}
              onClose={() => setRemoving(false)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

export default CorrectPostSheet;
