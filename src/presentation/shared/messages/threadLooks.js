const TYPE_LOOKS = {
  message: { icon: 'chatbubble-ellipses', tone: 'primary' },
  complaint: { icon: 'alert-circle', tone: 'danger' },
};

const STATUS_LOOKS = {
  open: { icon: 'time', tone: 'warning' },
  answered: { icon: 'checkmark-done', tone: 'success' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};

export const typeLook = (type) => TYPE_LOOKS[type] ?? TYPE_LOOKS.message;

export const statusLook = (status) => STATUS_LOOKS[status] ?? { tone: 'neutral' };
