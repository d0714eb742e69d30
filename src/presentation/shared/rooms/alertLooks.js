export default {
  slot_freed: { route: 'Room', icon: 'notifications-outline', tone: 'success' },
};
