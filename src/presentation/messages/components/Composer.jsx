import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import IconButton from '../../../components/buttons/IconButton';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import FileSources from '../../../components/files/FileSources';
import PickedFile from '../../../components/files/PickedFile';
import DraftNotice from '../../../components/forms/DraftNotice';
import BottomBar from '../../../components/layout/BottomBar';
import { space } from '../../../constants/theme';
import { useAction } from '../../../lib/core/useAction';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { sendMessage } from '../../../lib/messages';
import ComposerField from './ComposerField';
import { BLANK_MESSAGE, readsByMail, replyDraftKey, replySchema } from './messageForm';
import { useAttachments } from './useAttachments';

// Narrow enough for the next file to peek in on the smallest phone.
const PICKED_FILE_WIDTH = 232;

const Composer = ({ thread, onSent }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(replySchema, BLANK_MESSAGE, replyDraftKey(thread), {
    continues: true,
  });
  const { files, isFull, add, remove } = useAttachments(form);
  const [attaching, setAttaching] = useState(false);
  const send = useAction((values, write) => sendMessage(thread, values, write), {
    form,
    label: t('messages.thread.label', { subject: thread.subject }),
    onSuccess: () => {
      AccessibilityInfo.announceForAccessibility(t('messages.new.sent'));
      impactAsync(ImpactFeedbackStyle.Light);
      onSent();
    },
  });

  const toggleSources = () => {
    Keyboard.dismiss();
    setAttaching(!attaching);
  };
  const attach = (file) => {
    add(file);
    setAttaching(false);
  };

  return (
    <BottomBar>
      <DraftNotice form={form} />
      <ErrorNotice error={send.error} />
      {files.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.files}
        >
          {files.map((file) => (
            <View key={file.id} style={styles.file}>
              <PickedFile file={file} uploading={send.busy} onRemove={() => remove(file)} />
            </View>
          ))}
        </ScrollView>
      )}
      <ComposerField
        form={form}
        onFocus={() => setAttaching(false)}
        leading={
          <IconButton
            variant="secondary"
            icon={attaching ? 'close' : 'attach'}
            label={t('messages.thread.attach')}
            aria-expanded={attaching}
            disabled={isFull || readsByMail(thread.client)}
            onPress={toggleSources}
          />
        }
        trailing={
          <IconButton
            variant="primary"
            icon="send"
            label={t('messages.send')}
            busy={send.busy}
            disabled={send.offline}
            onPress={form.handleSubmit(send.run)}
          />
        }
      />
      {/* Hidden but mounted, so that a photo still being prepared is not dropped. */}
      <View style={!attaching && styles.hidden}>
        <FileSources onPick={attach} />
      </View>
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  files: { gap: space.sm, alignItems: 'flex-end' },
  file: { width: PICKED_FILE_WIDTH },
  hidden: { display: 'none' },
});

export default Composer;
