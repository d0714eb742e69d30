import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import { wordFor } from '../../../utils/codes';
import { formatShortPrice } from '../popup/wording';
import Awning from './Awning';
import { lookNamed } from './looks';

/** The price of each awning, then the sign of each state in `looks`. */
const Legend = ({ levels, looks }) => {
  const { t } = useTranslation();
  return (
    <Stack fill gap="xxs" role="list" aria-label={t('popup.map.legend')}>
      <Row wrap style={styles.line}>
        {levels.map(({ from, to, color, pattern }) => (
          <Row key={color} gap="xs" role="listitem">
            <Svg aria-hidden width={26} height={14} viewBox="3 2 74 26" preserveAspectRatio="none">
              <Awning color={color} pattern={pattern} />
            </Svg>
            <Text variant="pill">{[...new Set([from, to])].map(formatShortPrice).join('–')}</Text>
          </Row>
        ))}
      </Row>
      <Row wrap style={styles.line}>
        {looks.map((name) => {
          const { icon, tone } = lookNamed(name);
          return (
            icon && (
              <Row key={name} gap="xxs" role="listitem">
                <Icon name={icon} size="xs" color={tone.color} />
                <Text variant="caption" color="secondary">
                  {wordFor('popup.looks', name)}
                </Text>
              </Row>
            )
          );
        })}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({ line: { rowGap: space.xxs, columnGap: space.sm } });

export default Legend;
