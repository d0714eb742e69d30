import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceField from '../../components/inputs/ChoiceField';
import Screen from '../../components/layout/Screen';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { openThread, THREAD_TYPES } from '../../lib/messages';
import { typeLook } from '../shared/messages/threadLooks';
import ThreadForm from './components/ThreadForm';
import { BLANK_MESSAGE, newThreadDraftKey, threadSchema } from './components/messageForm';

const NewThreadScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { subject = '', body = '' } = route.params ?? {};
  const form = useSchemaForm(
    threadSchema,
    { ...BLANK_MESSAGE, type: 'message', subject, body },
    newThreadDraftKey(subject),
  );
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <Screen title={t('messages.new.title')} subtitle={t('messages.new.subtitle')}>
      <ThreadForm
        form={form}
        perform={openThread}
        done={[t('messages.new.sent'), t('messages.new.sentHint')]}
        example={t(`messages.new.subjectExamples.${type}`)}
      >
        <ChoiceField
          form={form}
          name="type"
          label={t('messages.new.type')}
          hint={t(`messages.new.typeHints.${type}`)}
          options={THREAD_TYPES.map((value) => ({
            value,
            label: t(`messages.types.${value}`),
            icon: typeLook(value).icon,
          }))}
        />
      </ThreadForm>
    </Screen>
  );
};

export default NewThreadScreen;
