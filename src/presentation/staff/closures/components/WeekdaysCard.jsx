import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { radius, space, tones } from '../../../../constants/theme';
import { weekdayName, WEEKDAYS } from './closureWords';

const WeekdaysCard = ({ weekdays, onEdit }) => {
  const { t } = useTranslation();
  const title = t('staffRooms.closures.weekdays');
  return (
    <Card
      aria-label={[title, ...weekdays.map((weekday) => weekdayName(weekday))].join(', ')}
      onPress={onEdit}
    >
      <Row>
        <Text variant="cardTitle" fill>
          {title}
        </Text>
        <Text variant="label" color="primary">
          {t('common.edit')}
        </Text>
      </Row>
      <Row aria-hidden gap="xs">
        {WEEKDAYS.map((weekday) => {
          const isOpen = weekdays.includes(weekday);
          const { color, tint } = isOpen ? tones.success : tones.neutral;
          return (
            <Stack
              key={weekday}
              gap="xxs"
              align="center"
              fill
              style={[styles.day, { backgroundColor: tint }]}
            >
              <Text variant="pill" color={color} allowFontScaling={false}>
                {weekdayName(weekday, 'shortWeekday').replace('.', '')}
              </Text>
              <Icon name={isOpen ? 'checkmark' : 'lock-closed'} size="xs" color={color} />
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ day: { paddingVertical: space.sm, borderRadius: radius.sm } });

export default WeekdaysCard;
