export default {
  overdue: { route: 'Invoice', icon: 'alarm-outline', tone: 'danger' },
  payment_reversed: { route: 'Invoice', icon: 'arrow-undo-outline', tone: 'warning' },
};
