// A camera is { x, y, zoom }: where the plan's top left corner sits in the frame, and its scale.
// A stage is { frame, plan }, each with a width and a height.
import { CELL } from './plan';

export const MAX_ZOOM = 1.6;
/** At or below this, a stall is drawn small and without its small print. */
export const SKETCH_RESOLUTION = 0.5;

const MAX_OPENING_ZOOM = 1.2;
const READABLE_ZOOM = 0.65;
const SIGHT_STEP = CELL.height;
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

export const showingAll = (stage) => keptInFrame({ x: 0, y: 0, zoom: 0 }, stage);

/** Fills the frame's width if stalls can then be read; a wider market opens whole. */
export const opening = (stage) => {
  const zoom = Math.min(stage.frame.width / stage.plan.width, MAX_OPENING_ZOOM);
  return zoom > SKETCH_RESOLUTION ? keptInFrame({ x: 0, y: 0, zoom }, stage) : showingAll(stage);
};

/** Moves no more than it takes to bring a cell into view, or closes in on one too small to read. */
export const showingCell = (camera, cell, stage) => {
  const isReadable = camera.zoom >= READABLE_ZOOM;
  const zoom = isReadable ? camera.zoom : 1;
  const place = (axis, side) => {
    const atStart = -cell[axis] * zoom;
    const atEnd = atStart + stage.frame[side] - CELL[side] * zoom;
    return isReadable ? within(camera[axis], atStart, atEnd) : (atStart + atEnd) / 2;
  };
  return keptInFrame({ x: place('x', 'width'), y: place('y', 'height'), zoom }, stage);
};

/** What the camera sees, in steps coarse enough that it seldom changes during a gesture. */
export const sightOf = ({ x, y, zoom }, stage) => {
  'worklet';
  const step = (points) => Math.floor(points / zoom / SIGHT_STEP) * SIGHT_STEP;
  return {
    resolution: [SKETCH_RESOLUTION, 1].find((level) => zoom <= level) ?? MAX_ZOOM,
    left: step(-x) - SIGHT_STEP,
    top: step(-y) - SIGHT_STEP,
    right: step(stage.frame.width - x) + SIGHT_STEP,
    bottom: step(stage.frame.height - y) + SIGHT_STEP,
    canZoomIn: zoom < MAX_ZOOM - ZOOM_TOLERANCE,
    canZoomOut: zoom > allowedZoom(0, stage) + ZOOM_TOLERANCE,
  };
};

/** Only cells in sight are drawn large, so memory follows the frame's size and not the market's. */
export const resolutionOf = ({ x, y }, sight) =>
  x >= sight.left && x <= sight.right && y >= sight.top && y <= sight.bottom
    ? sight.resolution
    : SKETCH_RESOLUTION;
