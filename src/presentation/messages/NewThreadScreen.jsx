import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../components/buttons/ActionButton';
import FormBody from '../../components/forms/FormBody';
import ChoiceField from '../../components/inputs/ChoiceField';
import TextField from '../../components/inputs/TextField';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import { MAX_LENGTH } from '../../constants/limits';
import { size } from '../../constants/theme';
import { useAction } from '../../lib/core/useAction';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { openThread, THREAD_TYPES } from '../../lib/messages';
import { TYPE_LOOKS } from '../shared/messages/threadLooks';
import AttachmentsField from './components/AttachmentsField';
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

  const send = useAction(openThread, {
    form,
    label: t('messages.new.title'),
    done: [t('messages.new.sent'), t('messages.new.sentHint')],
    onSuccess: (thread) => navigation.replace('Thread', { threadId: thread.id }),
  });

  return (
    <Screen
      title={t('messages.new.title')}
      subtitle={t('messages.new.subtitle')}
      footer={
        <BottomBar>
          <ActionButton
            action={send}
            icon="send"
            label={t('messages.send')}
            onPress={form.handleSubmit(send.run)}
          />
        </BottomBar>
      }
    >
      <FormBody form={form}>
        <ChoiceField
          form={form}
          name="type"
          label={t('messages.new.type')}
          hint={t(`messages.new.typeHints.${type}`)}
          options={THREAD_TYPES.map((value) => ({
            value,
            label: t(`messages.types.${value}`),
            icon: TYPE_LOOKS[value].icon,
          }))}
        />
        <TextField
          form={form}
          name="subject"
          label={t('messages.new.subject')}
          placeholder={t(`messages.new.subjectExamples.${type}`)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TextField
          form={form}
          name="body"
          label={t('messages.body')}
          counter={MAX_LENGTH.message}
          multiline
          style={styles.body}
        />
        <AttachmentsField form={form} uploading={send.busy} />
      </FormBody>
    </Screen>
  );
};

const styles = StyleSheet.create({ body: { minHeight: size.touch * 3 } });

export default NewThreadScreen;
