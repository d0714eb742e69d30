import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import { shortCount } from '../../../../components/pills/CountBadge';

const TASKS = [
  { task: 'on_closed_days', route: 'StaffBookingsHit', icon: 'warning-outline', tone: 'danger' },
  {
    task: 'overdue',
    route: 'StaffBilling',
    params: { filter: 'overdue' },
    icon: 'alarm-outline',
    tone: 'danger',
  },
  { task: 'refunds', route: 'StaffRefunds', icon: 'arrow-undo-outline', tone: 'warning' },
];

const ToDoMenu = ({ counts, dueLists }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const due = TASKS.filter(({ task }) => counts[task] > 0);
  if (due.length + dueLists.length === 0) return null;
  return (
    <Menu title={t('staff.toDo.title')}>
      {due.map(({ task, route, params, ...look }) => (
        <MenuRow
          key={task}
          {...look}
          label={t(`staff.toDo.${task}`, { count: counts[task], shown: shortCount(counts[task]) })}
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
      {dueLists.map(({ kind }) => (
        <MenuRow
          key={kind}
          icon="document-text-outline"
          tone="lagoon"
          label={t([`legalLists.kinds.${kind}.title`, 'legalLists.title'])}
          detail={t('legalLists.reminder')}
          onPress={() => navigation.navigate('StaffLegalLists')}
        />
      ))}
    </Menu>
  );
};

export default ToDoMenu;
