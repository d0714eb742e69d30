import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space } from '../../constants/theme';
import { useAction } from '../../lib/core/useAction';
import { pickFile } from '../../lib/files/pickFile';
import Touchable from '../buttons/Touchable';
import ErrorNotice from '../feedback/ErrorNotice';
import Notice from '../feedback/Notice';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Icon from '../text/Icon';
import Text from '../text/Text';

const ICONS = { files: 'folder-open-outline', photos: 'images-outline', camera: 'camera-outline' };

/**
 * Files, Photos and Camera. `onPick` gets a checked file, ready for `uploadFile`.
 * Options are `pdfOnly`, or `imagesOnly` with a `longSide`. Children take the buttons' place.
 */
const FileSources = ({ onPick, children, ...options }) => {
  const { t } = useTranslation();
  const [denied, setDenied] = useState(null);
  const pick = useAction((source) => pickFile(source, { ...options, onDenied: setDenied }), {
    refresh: false,
    onSuccess: (file) => file && onPick(file),
  });

  return (
    <Stack gap="sm">
      {children || (
        <Row gap="sm" align="stretch">
          {(options.pdfOnly ? ['files'] : Object.keys(ICONS)).map((source) => (
            <Touchable key={source} onPress={() => pick.run(source)} style={styles.source}>
              {pick.busy && pick.input === source ? (
                <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
              ) : (
                <Icon name={ICONS[source]} size="lg" color="primary" />
              )}
              <Text variant="label" color="primary" align="center">
                {t(`files.sources.${source}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {denied && <Notice role="status" text={t(`files.denied.${denied}`)} />}
      <ErrorNotice error={pick.error} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  source: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderWidth: size.border,
    borderStyle: 'dashed',
    borderColor: colors.primarySoft,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  spinner: { height: size.icon.lg },
});

export default FileSources;
