import { useTranslation } from 'react-i18next';

import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Sheet from '../../../components/modals/Sheet';
import Text from '../../../components/text/Text';
import CoverCard from '../../shared/popup/CoverCard';
import EventFacts from '../../shared/popup/EventFacts';
import EventRules from '../../shared/popup/EventRules';
import Occupancy from '../../shared/popup/Occupancy';

const STEPS = { pick: 'storefront', apply: 'create', pay: 'receipt' };

const AboutEventSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={event.title} onClose={onClose}>
      <CoverCard event={event} tabIndex={0}>
        <EventFacts event={event} />
        {Boolean(event.description) && <Text selectable>{event.description}</Text>}
        <Occupancy event={event} />
      </CoverCard>
      <EventRules event={event} />
      <Menu title={t('popup.event.steps.title')}>
        {Object.entries(STEPS).map(([step, icon]) => (
          <MenuRow
            key={step}
            icon={icon}
            tone="accent"
            label={t(`popup.event.steps.${step}.label`)}
            detail={t(`popup.event.steps.${step}.detail`)}
          />
        ))}
      </Menu>
    </Sheet>
  );
};

export default AboutEventSheet;
