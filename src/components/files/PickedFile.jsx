import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '../../constants/theme';
import { formatFileSize } from '../../utils/format';
import IconButton from '../buttons/IconButton';
import Row from '../layout/Row';
import IconBadge from '../pills/IconBadge';
import Text from '../text/Text';

/** A file chosen on the phone and not sent yet. */
const PickedFile = ({ file, uploading, onRemove }) => {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      {file.mime === 'application/pdf' ? (
        <IconBadge icon="document-text" tone="danger" />
      ) : (
        <Image
          source={file.uri}
          accessibilityLabel=""
          cachePolicy="none"
          style={styles.thumbnail}
        />
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color={uploading ? 'primary' : 'hint'}>
          {uploading ? t('files.uploading') : formatFileSize(file.size)}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="close-circle"
        label={t('files.remove', { name: file.name })}
        busy={uploading}
        onPress={onRemove}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  thumbnail: { width: size.touch, height: size.touch, borderRadius: radius.md },
  texts: { flex: 1 },
});

export default PickedFile;
