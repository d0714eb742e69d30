const KINDS = {
  room: { look: { icon: 'easel', tone: 'primary' }, route: 'Booking', param: 'bookingId' },
  stall: {
    look: { icon: 'storefront', tone: 'accent' },
    route: 'Application',
    staffRoute: 'StaffApplication',
    param: 'applicationId',
  },
  domiciliation: {
    look: { icon: 'business', tone: 'lagoon' },
    route: 'Domiciliation',
    staffRoute: 'StaffDomiciliation',
    param: 'fileId',
  },
  other: { look: { icon: 'receipt', tone: 'neutral' } },
};

/** How an invoice looks, and the screen of what it bills. */
export const kindOf = (invoice) => KINDS[invoice.kind] ?? KINDS.other;
