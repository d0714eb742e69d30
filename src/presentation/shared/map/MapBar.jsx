import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/buttons/IconButton';
import Row from '../../../components/layout/Row';
import { space } from '../../../constants/theme';

/** The legend and the zoom buttons, under the map so that they never cover a stall. */
const MapBar = ({ camera, children }) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.bar}>
      {children}
      <IconButton
        icon="remove"
        label={t('popup.map.zoomOut')}
        disabled={!camera.range?.canZoomOut}
        onPress={camera.zoomOut}
      />
      <IconButton
        icon="add"
        label={t('popup.map.zoomIn')}
        disabled={!camera.range?.canZoomIn}
        onPress={camera.zoomIn}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
});

export default MapBar;
