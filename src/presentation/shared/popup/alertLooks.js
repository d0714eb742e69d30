export default {
  hold: { route: 'ApplicationForm', icon: 'timer-outline', tone: 'accent' },
};
