import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { size } from '../../../constants/theme';
import StallIcon from './StallIcon';

const Legend = ({ chosenLook }) => {
  const { t } = useTranslation();
  return (
    <Row wrap fill gap="xxs" role="list" aria-label={t('popup.map.legend')}>
      {['available', 'held', 'allocated', chosenLook].filter(Boolean).map((look) => (
        <Row key={look} gap="xs" role="listitem" style={styles.entry}>
          <StallIcon look={look} height={size.icon.lg} />
          <Text variant="caption" color="secondary">
            {t(`popup.looks.${look}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ entry: { minWidth: '46%' } });

export default memo(Legend);
