export const TYPE_LOOKS = {
  message: { icon: 'chatbubble-ellipses', tone: 'primary' },
  complaint: { icon: 'alert-circle', tone: 'danger' },
};

export const STATUS_LOOKS = {
  open: { icon: 'time', tone: 'warning' },
  answered: { icon: 'checkmark-done', tone: 'success' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};
