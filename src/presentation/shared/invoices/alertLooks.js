export default {
  overdue: { route: 'Invoice', icon: 'alarm-outline', tone: 'danger' },
};
