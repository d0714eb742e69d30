// A camera is { x, y, zoom }: where the plan's top left corner sits in the frame, and its scale.
// A stage is { frame, plan, readable }: two sizes, and the least zoom at which the plan serves.
import { CELL } from './plan';

export const MAX_ZOOM = 1.6;
/** At `prices` a stall is also just wide enough for a thumb. */
export const ZOOM_TO_READ = { places: 0.3, prices: 0.55, brands: 0.8 };

const MAX_OPENING_ZOOM = 1.2;
const ROOM_TO_SPARE = 1.3;
const ZOOM_TOLERANCE = 0.001;

const within = (value, min, max) => {
  'worklet';
  return Math.min(Math.max(value, min), max);
};

const allowedZoom = (zoom, { frame, plan }) => {
  'worklet';
  const whole = Math.min(frame.width / plan.width, frame.height / plan.height, MAX_OPENING_ZOOM);
  return within(zoom, whole, MAX_ZOOM);
};

/** Centres a plan that fits, and stops a larger one at its edges. */
export const keptInFrame = (camera, stage) => {
  'worklet';
  const zoom = allowedZoom(camera.zoom, stage);
  const keep = (offset, side) => {
    const slack = stage.frame[side] - stage.plan[side] * zoom;
    return slack >= 0 ? slack / 2 : within(offset, slack, 0);
  };
  return { x: keep(camera.x, 'width'), y: keep(camera.y, 'height'), zoom };
};

export const movedBy = ({ x, y, zoom }, byX, byY, stage) => {
  'worklet';
  return keptInFrame({ x: x + byX, y: y + byY, zoom }, stage);
};

/** Zooms so that what is under `point` stays there. */
export const zoomedBy = (camera, factor, point, stage) => {
  'worklet';
  const zoom = allowedZoom(camera.zoom * factor, stage);
  const scaled = (axis) => point[axis] - ((point[axis] - camera[axis]) * zoom) / camera.zoom;
  return keptInFrame({ x: scaled('x'), y: scaled('y'), zoom }, stage);
};

/** The whole market if it can then be read. A larger one fills the frame, and is panned. */
export const opening = (stage) => {
  const { frame, plan, readable } = stage;
  const filling = Math.max(frame.width / plan.width, frame.height / plan.height);
  const zoom =
    allowedZoom(0, stage) >= readable ? 0 : within(filling, readable, readable * ROOM_TO_SPARE);
  return keptInFrame({ x: 0, y: 0, zoom }, stage);
};

/** Moves no more than it takes to bring a cell well into view, or closes in on one too small to read. */
export const showingCell = (camera, cell, stage) => {
  const isReadable = camera.zoom >= stage.readable - ZOOM_TOLERANCE;
  const zoom = isReadable ? camera.zoom : 1;
  const place = (axis, side) => {
    const atStart = -(cell[axis] - CELL[side] / 2) * zoom;
    const atEnd = atStart + stage.frame[side] - 2 * CELL[side] * zoom;
    return isReadable ? within(camera[axis], atStart, atEnd) : (atStart + atEnd) / 2;
  };
  return keptInFrame({ x: place('x', 'width'), y: place('y', 'height'), zoom }, stage);
};

export const rangeOf = ({ zoom }, stage) => {
  'worklet';
  return {
    canZoomIn: zoom < MAX_ZOOM - ZOOM_TOLERANCE,
    canZoomOut: zoom > allowedZoom(0, stage) + ZOOM_TOLERANCE,
  };
};
