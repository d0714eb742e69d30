import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../../components/cards/Card';
import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Notice from '../../../../components/feedback/Notice';
import Sheet from '../../../../components/modals/Sheet';
import { wordFor } from '../../../../utils/codes';
import { standingTone } from '../../../shared/popup/ApplicationPill';
import SpotSummary from '../../../shared/popup/SpotSummary';

const ALLOCATE = { step: 'allocate', icon: 'person-add', tone: 'accent' };

const tasksFor = ({ spot, application, hold }) => {
  if (application) return [{ step: 'move', icon: 'swap-horizontal', tone: 'accent' }];
  if (hold) {
    return [
      {
        step: 'release',
        kind: hold.is_offer ? 'wait' : 'hold',
        icon: 'hand-left',
        tone: 'warning',
      },
      { step: 'release', kind: 'block', icon: 'ban', tone: 'neutral' },
    ];
  }
  return spot.status === 'blocked'
    ? [ALLOCATE, { step: 'unblock', icon: 'lock-open', tone: 'success' }]
    : [ALLOCATE, { step: 'block', icon: 'ban', tone: 'neutral' }];
};

/** Who is on a spot, and what staff can do with it unless the market `isFrozen`. */
const OccupantSheet = ({ isFrozen, onChoose, onClose, ...stand }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spot, application, hold, note } = stand;
  const opening = (route, params) => () => {
    onClose();
    navigation.navigate(route, params);
  };

  return (
    <Sheet
      title={t('popup.spot.named', spot)}
      subtitle={wordFor('popup.looks', spot.status)}
      onClose={onClose}
    >
      <Card>
        <SpotSummary spot={spot} look={spot.status} />
        {Boolean(note) && <Notice tone="neutral" icon="ban" text={note} />}
        {application && (
          <MenuRow
            icon="ticket"
            tone={standingTone(application.standing)}
            label={application.brand_name}
            detail={wordFor('popup.standings', application.standing)}
            onPress={opening('StaffApplication', { applicationId: application.id })}
          />
        )}
        {hold && (
          <MenuRow
            icon="time"
            tone="warning"
            label={hold.client.full_name}
            detail={t(hold.is_offer ? 'popup.placing.offeredUntil' : 'popup.placing.heldUntil', {
              at: hold.held_until,
            })}
            onPress={opening('StaffClient', { userId: hold.client.id })}
          />
        )}
      </Card>
      {!isFrozen && (
        <Menu>
          {tasksFor(stand).map(({ icon, tone, ...task }) => (
            <MenuRow
              key={icon}
              icon={icon}
              tone={tone}
              label={t(['popup', task.step, task.kind, 'open'].filter(Boolean).join('.'))}
              onPress={() => onChoose(task)}
            />
          ))}
        </Menu>
      )}
    </Sheet>
  );
};

export default OccupantSheet;
