import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/buttons/ActionButton';
import FormBody from '../../../components/forms/FormBody';
import TextField from '../../../components/inputs/TextField';
import BottomBar from '../../../components/layout/BottomBar';
import { MAX_LENGTH } from '../../../constants/limits';
import { size } from '../../../constants/theme';
import { useAction } from '../../../lib/core/useAction';
import AttachmentsField from './AttachmentsField';

/** The first message of a conversation, under the fields that are its children. */
const ThreadForm = ({ form, perform, done, example, textOnly, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const send = useAction(perform, {
    form,
    label: t('messages.new.title'),
    done,
    onSuccess: (thread) => navigation.replace('Thread', { threadId: thread.id }),
  });

  return (
    <>
      <FormBody form={form}>
        {children}
        <TextField
          form={form}
          name="subject"
          label={t('messages.new.subject')}
          placeholder={example}
          readOnly={send.busy}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TextField
          form={form}
          name="body"
          label={t('messages.body')}
          counter={MAX_LENGTH.message}
          readOnly={send.busy}
          multiline
          style={styles.body}
        />
        {!textOnly && <AttachmentsField form={form} uploading={send.busy} />}
      </FormBody>
      <BottomBar>
        <ActionButton
          action={send}
          icon="send"
          label={t('messages.send')}
          onPress={form.handleSubmit(send.run)}
        />
      </BottomBar>
    </>
  );
};

const styles = StyleSheet.create({ body: { minHeight: size.touch * 3 } });

export default ThreadForm;
