import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/text/Icon';
import { colors } from '../../../constants/theme';
import { useFileLink } from '../../../lib/files/storage';

/** Fills its parent with a private picture, which is never written to the phone's disk. */
const Thumbnail = ({ fileKey }) => {
  const { data: url } = useFileLink(fileKey);
  const [isShown, setShown] = useState(false);
  return (
    <View style={styles.frame}>
      {!isShown && <Icon name="image-outline" size="lg" color="outline" />}
      {Boolean(url) && (
        <Image
          source={url}
          accessibilityLabel=""
          cachePolicy="none"
          onLoad={() => setShown(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.line },
});

export default Thumbnail;
