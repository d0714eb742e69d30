import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import DraftNotice from '../../../components/forms/DraftNotice';
import Row from '../../../components/layout/Row';
import Sheet from '../../../components/modals/Sheet';
import { useClosingAction } from '../../../components/modals/useClosingAction';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { colors, opacity, radius, size, space } from '../../../constants/theme';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { logPost } from '../../../lib/staffPost';
import PostFields, { postSchema } from './PostFields';
import { POST_ICONS } from './postKinds';

/** Tapping the kind logs the item. `inBatch` holds its e-mail back for the rest of the post. */
const LogPostSheet = ({ file, inBatch = false, onDone, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(
    postSchema,
    { sender: '', note: '', photo: null },
    `domiciliation-mail:${file.id}`,
  );
  const log = useClosingAction((entry, write) => logPost(file, { ...entry, inBatch }, write), {
    form,
    label: `${t('post.log.action')} · ${file.legal_name}`,
    done: (_file, { kind }) => [t(`post.log.done.${kind}`), file.legal_name],
    onDone,
    onClose,
  });

  return (
    <Sheet
      title={file.legal_name}
      subtitle={file.manager_name}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={log.error} />
          <Text variant="label" color="secondary">
            {t('post.log.prompt')}
          </Text>
          <Row wrap gap="sm" align="stretch">
            {Object.entries(POST_ICONS).map(([kind, icon]) => (
              <Touchable
                key={kind}
                disabled={log.busy || log.offline}
                onPress={form.handleSubmit((entry) => log.run({ ...entry, kind }))}
                style={[styles.kind, log.offline && styles.disabled]}
              >
                {log.busy && log.input?.kind === kind ? (
                  <ActivityIndicator aria-hidden color={colors.inverse} style={styles.spinner} />
                ) : (
                  <Icon name={icon} size="lg" color="inverse" />
                )}
                <Text variant="label" color="inverse">
                  {t(`post.kinds.${kind}`)}
                </Text>
              </Touchable>
            ))}
          </Row>
        </>
      }
    >
      <DraftNotice form={form} />
      <PostFields form={form} uploading={log.busy} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  kind: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xxs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: opacity.disabled },
  spinner: { height: size.icon.lg },
});

export default LogPostSheet;
