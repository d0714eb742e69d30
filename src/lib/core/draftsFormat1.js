// Format 1 kept one unanswered request for the whole app, known only by its call and arguments.
const UNANSWERED = 'unanswered-request';

const FORM_OF_CALL = {
  add_closure: 'closure',
  book_for_client: 'staff-booking',
  cancel_bookings_hit: 'bookings-hit',
  invoices: 'new-invoice',
  log_mail_notice: 'domiciliation-mail',
  open_thread: 'thread',
  record_payment: 'settlement',
  record_refund: 'settlement',
  reject_domiciliation: 'domiciliation-reject',
  save_document: 'document',
  save_domiciliation_company: 'domiciliation-company',
  save_event: 'event',
  save_room: 'room',
  send_message: 'reply',
  submit_application: 'application',
};

const textsIn = (value) =>
  typeof value === 'string' ? [value.trim()] : Object.values(value ?? {}).flatMap(textsIn);

// Among the drafts of the call's kind, it came from the one named after its record, or else from the
// one that has the most texts in common with it.
const toRequests = ({ id, at, fingerprint }, drafts) => {
  const [call, args] = JSON.parse(fingerprint);
  const sentTexts = textsIn(args).filter(Boolean);
  const shared = (value) => textsIn(value).filter((text) => sentTexts.includes(text)).length;
  const likeness = (key) =>
    shared(key.split(':').slice(1)) * sentTexts.length + shared(drafts[key]);
  const [key = UNANSWERED] = Object.keys(drafts)
    .filter((other) => other.split(':')[0] === FORM_OF_CALL[call] && likeness(other) > 0)
    .sort((a, b) => likeness(b) - likeness(a));
  const sent = drafts[key] && {
    ...drafts[key],
    ...(call === 'send_message' && { body: args.p_body }),
  };
  return { [key]: { id, at, sent } };
};

export const fromFormat1 = ({ ownerId, drafts: { [UNANSWERED]: unanswered, ...drafts } }) => ({
  ownerId,
  drafts: Object.fromEntries(
    Object.entries(drafts)
      .filter(([, changes]) => Object.keys(changes).length > 0)
      .map(([key, changes]) => [key, { changes, continues: key.startsWith('reply:') }]),
  ),
  requests: unanswered ? toRequests(unanswered, drafts) : {},
});
