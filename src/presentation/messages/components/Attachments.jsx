import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Row from '../../../components/layout/Row';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import { colors, radius, space } from '../../../constants/theme';
import { formatFileSize } from '../../../utils/format';
import Thumbnail from './Thumbnail';

const isPdf = (file) => file.mime === 'application/pdf';

/** A message's pictures side by side, then its PDFs. Each opens in the viewer. */
const Attachments = ({ files }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pictures = files.filter((file) => !isPdf(file));
  const opening = ({ key, name }) => ({
    'aria-label': t('messages.thread.openFile', { name }),
    onPress: () => navigation.navigate('FileViewer', { fileKey: key, name }),
  });

  return (
    <>
      {pictures.length > 0 && (
        <Row gap="xs">
          {pictures.map((file) => (
            <Touchable
              key={file.key}
              style={[styles.picture, pictures.length === 1 && styles.alone]}
              {...opening(file)}
            >
              <Thumbnail fileKey={file.key} />
            </Touchable>
          ))}
        </Row>
      )}
      {files.filter(isPdf).map((file) => (
        <Touchable key={file.key} style={styles.pdf} {...opening(file)}>
          <IconBadge icon="document-text" tone="danger" size="sm" />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="caption" color="hint">{`PDF · ${formatFileSize(file.size_bytes)}`}</Text>
          </View>
        </Touchable>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  picture: { flex: 1, aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden' },
  alone: { aspectRatio: 3 / 2 },
  pdf: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  texts: { flex: 1 },
});

export default Attachments;
