import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import SegmentedTabs from '../../../components/inputs/SegmentedTabs';
import QueryPlaceholder from '../../../components/lists/QueryPlaceholder';
import Sheet from '../../../components/modals/Sheet';
import IconText from '../../../components/text/IconText';
import { SLOT_HOURS } from '../../../constants/terms';
import { useWeeklyPreview } from '../../../lib/rooms';
import ConfirmRow from './ConfirmRow';
import Total from './Total';
import WeekRow from './WeekRow';
import { useBookAction } from './useBookAction';

const SPANS = [4, 8];

/** The same slot week after week. Dates that clash are marked and left out; any other can be. */
const WeeklySheet = ({ offer: { room, date, slot }, onClose }) => {
  const { t } = useTranslation();
  const preview = useWeeklyPreview({ roomId: room.id, date, slot });
  const book = useBookAction(room.id, onClose);
  const [span, setSpan] = useState(SPANS[0]);
  const [skipped, setSkipped] = useState({});

  const { weeks = [], price, totals } = preview.data ?? {};
  const spans = [...SPANS.filter((count) => count < weeks.length), weeks.length];
  const shown = weeks.slice(0, span);
  const free = shown.filter((week) => week.state === 'free').map((week) => week.date);
  const dates = book.sent?.dates ?? free.filter((day) => !skipped[day]);
  const clashes = book.sent ? 0 : shown.length - free.length;

  const edit = (change) => (value) => {
    if (book.sent) return;
    book.reset();
    change(value);
  };

  return (
    <Sheet
      title={t('rooms.weekly.title')}
      subtitle={`${room.name} · ${SLOT_HOURS[slot]}`}
      onClose={onClose}
      footer={
        totals && (
          <>
            {clashes > 0 && (
              <IconText icon="warning" color="warning">
                {t('rooms.weekly.clashes', { count: clashes })}
              </IconText>
            )}
            <ConfirmRow
              book={book}
              order={{ roomId: room.id, dates, slot, price }}
              label={t('rooms.weekly.confirm', { count: dates.length })}
            >
              <Total price={totals[dates.length]} />
            </ConfirmRow>
          </>
        )
      }
    >
      {spans.length > 1 && (
        <SegmentedTabs
          options={spans.map((count) => ({
            value: count,
            label: t('rooms.weekly.span', { weeks: count }),
          }))}
          value={span}
          onChange={edit(setSpan)}
        />
      )}
      {totals ? (
        <>
          <Menu>
            {shown.map((week) => (
              <WeekRow
                key={week.date}
                week={week}
                checked={dates.includes(week.date)}
                onChange={edit((checked) => setSkipped({ ...skipped, [week.date]: !checked }))}
              />
            ))}
          </Menu>
          <IconText icon="information-circle-outline">{t('rooms.weekly.separate')}</IconText>
        </>
      ) : (
        <QueryPlaceholder query={preview} cards={2} />
      )}
    </Sheet>
  );
};

export default WeeklySheet;
