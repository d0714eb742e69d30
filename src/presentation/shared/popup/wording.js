import i18n from '../../../i18n';
import { capitalize, formatDate, formatMoney } from '../../../utils/format';
import { inReunion } from '../../../utils/time';
import { typeName } from '../documents/documentLooks';

const isOneMonth = (start, end) => inReunion(start).isSame(inReunion(end), 'month');

export const formatEventDates = ({ start_date: start, end_date: end }) =>
  start === end
    ? capitalize(formatDate(start, 'longDate'))
    : i18n.t(isOneMonth(start, end) ? 'popup.event.days' : 'popup.event.dates', { start, end });

export const formatSize = (spot) =>
  i18n.t('popup.spot.size', { width: spot.width_m, depth: spot.depth_m });

export const formatSpot = (spot) =>
  i18n.t('popup.spot.withSize', { label: spot.label, size: formatSize(spot) });

export const formatPrices = (htCents, ttcCents) =>
  i18n.t('popup.spot.prices', { ht: htCents, ttc: ttcCents });

export const formatSpotPrices = (spot) => formatPrices(spot.price_cents, spot.ttc_cents);

/** Without its cents when there are none, to fit on a stall. */
export const formatShortPrice = (cents) =>
  cents % 100 === 0 ? i18n.t('popup.spot.euros', { euros: cents / 100 }) : formatMoney(cents);

export const formatFreeSpots = (event) =>
  event.total_spots === 0
    ? i18n.t('popup.map.empty.title')
    : i18n.t('popup.event.freeSpots', { count: event.free_spots, total: event.total_spots });

export const formatDocumentTypes = (types) => types.map(typeName).join(', ');

/** Why a required document will not do: there is none, or it ends before the event does. */
export const formatDocumentFault = ({ name, expires_on: day }) =>
  name ? i18n.t('popup.required.expires', { name, day }) : i18n.t('popup.required.missing');

const MAX_LABELS = 12;

export const formatLabels = (spots) =>
  spots
    .slice(0, MAX_LABELS)
    .map(({ label }) => label)
    .join(', ') + (spots.length > MAX_LABELS ? '…' : '');
