import { COLORS, CONTENT_WIDTH, PAGE } from '../_shared/pdf/look.js';

const LANDMARKS = { entrance: 'Entrée', stage: 'Scène', toilets: 'WC', power: 'Prise' };
// A wider market is cut into strips, so that a label always fits.
const COLUMNS_A_STRIP = 20;
const CELL = { maxWidth: 96, minHeight: 22, maxHeight: 52, forBrand: 36 };
const AISLE = 8;
const GAP = 2;
const BRAND_LINES = 3;

const sorted = (places, axis) =>
  [...new Set(places.map((place) => place[axis]))].sort((a, b) => a - b);

const followsAisle = (indexes, at) => at > 0 && indexes[at] - indexes[at - 1] > 1;

const drawPlace = (writer, { label, kind, brand }, { x, top, width, height }) => {
  writer.page.drawRectangle({
    x: PAGE.margin + x,
    y: PAGE.height - top - height,
    width,
    height,
    ...(kind
      ? { color: COLORS.line }
      : { color: brand && COLORS.tint, borderColor: COLORS.primary, borderWidth: 0.5 }),
  });
  const texts = [
    [label, brand ? 'label' : 'small'],
    [LANDMARKS[kind] ?? (width >= CELL.forBrand && brand), 'tiny'],
  ];
  const [{ lines }] = writer.layOut([{ x: x + 1, width: width - 2, align: 'center', texts }]);
  writer.print([{ lines: lines.slice(0, 1 + BRAND_LINES) }], top + (kind ? height / 2 - 4 : 3));
};

const drawStrip = (writer, places, cols, step) => {
  let next = 0;
  const starts = new Map(
    cols.map((col, at) => {
      next += step + (followsAisle(cols, at) ? AISLE : 0);
      return [col, next - step];
    }),
  );
  const width = step - GAP;
  const height = width >= CELL.forBrand ? CELL.maxHeight : CELL.minHeight;
  const rows = sorted(places, 'row');
  rows.forEach((row, at) => {
    if (followsAisle(rows, at)) writer.y += AISLE;
    writer.makeRoom(height);
    for (const place of places.filter((one) => one.row === row && starts.has(one.col))) {
      drawPlace(writer, place, { x: starts.get(place.col), top: writer.y, width, height });
    }
    writer.y += height + GAP;
  });
  writer.y += 3 * AISLE;
};

/** The grid of spots and landmarks. An allocated spot is tinted, and names its brand where that fits. */
export const drawPlan = (writer, { spots, landmarks }, roster) => {
  const brands = new Map(
    roster
      .filter(({ status }) => status === 'accepted')
      .map((entry) => [entry.spot_id, entry.brand_name]),
  );
  const places = [...spots.map((spot) => ({ ...spot, brand: brands.get(spot.id) })), ...landmarks];
  const cols = sorted(places, 'col');
  const aisles = cols.filter((_, at) => followsAisle(cols, at)).length;
  const across = Math.ceil(cols.length / Math.ceil(cols.length / COLUMNS_A_STRIP));
  const step = Math.min(
    CELL.maxWidth,
    (CONTENT_WIDTH - AISLE * Math.min(aisles, across - 1)) / across,
  );
  for (let first = 0; first < cols.length; first += across) {
    drawStrip(writer, places, cols.slice(first, first + across), step);
  }
};
