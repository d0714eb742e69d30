import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { colors, space } from '../../../../constants/theme';
import StepMark from '../../components/StepMark';
import { STEPS, useStepIndex } from '../steps';

// Four labels share one line, so they follow the phone's text size only so far.
const MAX_LABEL_SCALE = 1.15;

const StepBar = () => {
  const { t } = useTranslation();
  const current = useStepIndex();
  const link = (to) => (
    <View
      style={[
        styles.link,
        to > 0 && to < STEPS.length && (to <= current ? styles.done : styles.ahead),
      ]}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('domiciliation.next.client.draft', { step: current + 1 })}
    >
      <View aria-hidden style={styles.bar}>
        {STEPS.map(({ name }, index) => (
          <Stack key={name} gap="xs" fill>
            <Row gap="xs">
              {link(index)}
              <StepMark index={index} current={current} />
              {link(index + 1)}
            </Row>
            <Text
              variant="pill"
              color={index === current ? 'lagoon' : 'hint'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(`domiciliation.steps.${name}`)}
            </Text>
          </Stack>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: -space.sm },
  link: { flex: 1, height: space.xxs },
  ahead: { backgroundColor: colors.lineStrong },
  done: { backgroundColor: colors.lagoon },
});

export default StepBar;
