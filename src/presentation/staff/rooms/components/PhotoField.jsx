import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../../components/buttons/IconButton';
import FileSources from '../../../../components/files/FileSources';
import Field from '../../../../components/inputs/Field';
import { radius, space } from '../../../../constants/theme';
import RoomPhoto from '../../../shared/rooms/RoomPhoto';

// Sharp across the widest phone, and light enough for a list.
const PHOTO_LONG_SIDE = 1600;

/** Holds `{ url }` for the room's present photo, `{ file }` for a new one, or null. */
const PhotoField = ({ form, name, label }) => {
  const { t } = useTranslation();
  const { value: photo, onChange } = useController({ control: form.control, name }).field;

  return (
    <Field label={label} optional>
      <FileSources imagesOnly longSide={PHOTO_LONG_SIDE} onPick={(file) => onChange({ file })}>
        {photo && (
          <View>
            {photo.file ? (
              <Image source={photo.file.uri} accessibilityLabel="" style={styles.photo} />
            ) : (
              <RoomPhoto room={{ photo_url: photo.url }} style={styles.photo} />
            )}
            <View style={styles.remove}>
              <IconButton
                icon="trash-outline"
                label={t('staffRooms.rooms.form.removePhoto')}
                onPress={() => onChange(null)}
              />
            </View>
          </View>
        )}
      </FileSources>
    </Field>
  );
};

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2, borderRadius: radius.card },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
});

export default PhotoField;
