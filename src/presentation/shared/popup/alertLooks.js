const news = (icon, tone) => ({ route: 'Application', icon, tone });

export default {
  hold: { route: 'ApplicationForm', icon: 'timer-outline', tone: 'accent' },
  stall_offered: { route: 'Event', icon: 'gift-outline', tone: 'accent' },
  stall_accepted: news('storefront-outline', 'success'),
  stall_rejected: news('close-circle-outline', 'neutral'),
  stall_cancelled: news('close-circle-outline', 'danger'),
  stall_called_off: news('close-circle-outline', 'danger'),
  stall_postponed: news('calendar-outline', 'warning'),
  stall_moved: news('swap-horizontal', 'warning'),
  stall_note: news('megaphone-outline', 'accent'),
};
