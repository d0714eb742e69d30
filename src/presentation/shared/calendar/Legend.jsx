import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import DayMarks from './DayMarks';

const SAMPLES = {
  free: { AM: 'free', PM: 'free' },
  morningTaken: { AM: 'taken', PM: 'free' },
  afternoonTaken: { AM: 'free', PM: 'taken' },
  closed: { AM: 'closed', PM: 'closed' },
};

const Legend = ({ days }) => {
  const { t } = useTranslation();
  const held = ['own', 'current'].find((mark) => days.some((day) => day[mark]));
  const samples = { ...SAMPLES, ...(held && { [held]: { AM: held, PM: held } }) };
  return (
    <Row wrap gap="xs" justify="space-evenly" style={styles.legend}>
      {Object.entries(samples).map(([name, slots]) => (
        <Stack key={name} gap="xxs" align="center">
          <DayMarks slots={slots} />
          <Text variant="micro" color="secondary">
            {t(`rooms.calendar.legend.${name}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ legend: { paddingTop: space.xs } });

export default Legend;
