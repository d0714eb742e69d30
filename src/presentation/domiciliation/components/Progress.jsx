import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { colors, space } from '../../../constants/theme';
import StepMark from './StepMark';

const STAGES = ['draft', 'submitted', 'approved', 'signed'];

/** Where a file stands on its way to activation, and who acts next. */
const Progress = ({ file }) => {
  const { t } = useTranslation();
  const current = STAGES.indexOf(file.status);
  if (current < 0) return null;

  return (
    <Card style={styles.card}>
      {STAGES.map((stage, index) => {
        const isLast = index === STAGES.length - 1;
        return (
          <Row key={stage} align="stretch">
            <Stack gap="xxs" align="center">
              <StepMark index={index} current={current} />
              {!isLast && <View style={[styles.link, index < current && styles.linkDone]} />}
            </Stack>
            <Stack gap="xxs" fill style={[styles.texts, !isLast && styles.spaced]}>
              <Text variant="strong" color={index > current ? 'hint' : 'text'}>
                {t(`domiciliation.progress.${stage}.label`)}
              </Text>
              {index === current && (
                <Text variant="caption" color="secondary">
                  {t(`domiciliation.progress.${stage}.detail`, { at: file.status_at })}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xxs },
  link: { flex: 1, width: space.xxs, backgroundColor: colors.lineStrong },
  linkDone: { backgroundColor: colors.lagoon },
  texts: { paddingTop: space.xs },
  spaced: { paddingBottom: space.xl },
});

export default Progress;
