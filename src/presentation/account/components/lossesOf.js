const LOSSES = [
  { kind: 'bookings', icon: 'easel-outline', tone: 'primary' },
  { kind: 'stalls', icon: 'storefront-outline', tone: 'accent' },
  { kind: 'applications', icon: 'hourglass-outline', tone: 'accent' },
  { kind: 'contracts', icon: 'business-outline', tone: 'lagoon' },
];

/** What a client holds and would give up with their account, each with its `count`. */
export const lossesOf = (preview) =>
  LOSSES.map((loss) => ({ ...loss, count: preview[loss.kind] })).filter(({ count }) => count > 0);
