import { leaf } from './landscapes.js';
import { disc, fade, framed, line, oval, place, rect, shape, times } from './shapes.js';

const SHADOW = '#2a1a1022';
const DARK_WOOD = '#6b4226';

export const floor = (top, bottom) =>
  fade(0, 560, 1200, 190, top, bottom) +
  times(21, (index) => line(`M${index * 60} 560L${index * 96 - 360} 750`, '#00000014', 2));

export const wall = (top, bottom) =>
  fade(0, 0, 1200, 560, top, bottom) +
  times(30, (index) => rect(index * 40, 0, 1.5, 560, '#00000008')) +
  rect(0, 536, 1200, 24, '#ffffff');

export const window = (x, y, width, height, panes, view) =>
  [
    rect(x - 12, y - 8, width + 28, height + 30, '#00000012', 8),
    rect(x - 14, y - 14, width + 28, height + 28, '#ffffff', 8),
    framed(x, y, width, height, view),
    times(panes - 1, (index) =>
      rect(x + ((index + 1) * width) / panes - 4, y, 8, height, '#ffffff'),
    ),
  ].join('');

export const shutter = (x, y, height, fill) =>
  rect(x, y, 96, height, fill, 5) +
  times(Math.floor((height - 24) / 18), (index) =>
    rect(x + 12, y + 16 + index * 18, 72, 7, '#00000026', 2),
  );

export const plant = (x, y, scale, pot) =>
  place(
    x,
    y,
    scale,
    oval(0, 0, 62, 10, SHADOW),
    place(
      0,
      -70,
      1,
      [
        [-48, 170],
        [46, 180],
        [-24, 240],
        [26, 230],
        [2, 280],
        [-10, 170],
        [16, 150],
      ]
        .map(([angle, length], index) => leaf(angle, length, index))
        .join(''),
    ),
    shape('M-46-84H46L36-8Q35 0 26 0H-26Q-35 0-36-8z', pot),
    shape('M18-84H46L36-8Q35 0 26 0H12z', '#00000014'),
  );

export const lamp = (x, y, fill) =>
  place(
    x,
    y,
    1,
    line(`M0 ${-y}V-40`, '#3b3b46', 3),
    disc(0, 6, 34, '#fff3c455'),
    disc(0, 4, 14, '#fff8dc'),
    shape('M-54 4Q-50-46 0-48Q50-46 54 4z', fill),
    line('M-30 2Q-26-36 0-46Q26-36 30 2M0-46V2', '#00000020', 2),
  );

export const chairFront = (x, y, scale, fill) =>
  place(
    x,
    y,
    scale,
    line('M-32-70L-40 0M32-70L40 0', DARK_WOOD, 7),
    rect(-44, -190, 88, 110, fill, 30),
    rect(-32, -180, 64, 14, '#ffffff22', 7),
    rect(-50, -92, 100, 24, fill, 12),
    rect(-50, -92, 100, 24, '#00000026', 12),
  );

export const chairSide = (x, y, scale, fill) =>
  place(
    x,
    y,
    scale,
    oval(4, 0, 68, 9, SHADOW),
    line('M-24-84L-44 0M32-84L50 0', DARK_WOOD, 8),
    shape(
      'M-68-196q-2-16 14-16q14 0 18 16l14 70q4 14 20 14H46q16 0 16 16t-16 16H-14q-30 0-36-30z',
      fill,
    ),
  );

export const table = (x, y, width, height, fill) => {
  const half = width / 2;
  return place(
    x,
    y,
    1,
    oval(0, -8, half + 20, 24, SHADOW),
    line(
      `M${70 - half} ${-height}v${height - 34}M${half - 70} ${-height}v${height - 34}`,
      '#4f301b',
      11,
    ),
    line(
      `M${36 - half} ${-height}l-14 ${height}M${half - 36} ${-height}l14 ${height}`,
      DARK_WOOD,
      14,
    ),
    shape(`M${-half} ${-height}l52-46H${half - 52}l52 46z`, fill),
    rect(-half, -height - 1, width, 17, fill, 4),
    rect(-half, -height, width, 16, '#00000030', 4),
  );
};

export const laptop = (x, y) =>
  place(
    x,
    y,
    1,
    rect(-42, -60, 84, 58, '#2d3748', 5),
    fade(-37, -55, 74, 48, '#4a90e2', '#b9d6f7'),
    shape('M-42-3H42L54 8H-54z', '#dfe5ec'),
  );

export const cup = (x, y, fill = '#ffffff') =>
  place(
    x,
    y,
    1,
    oval(0, 0, 19, 4, '#00000020'),
    line('M10-18q14 4 0 12', fill, 3),
    shape('M-12-24H12V-8Q12 0 4 0H-4Q-12 0-12-8z', fill),
  );

export const vase = (x, y, bloom) =>
  place(
    x,
    y,
    1,
    line('M0-36Q-6-70-26-84M0-36V-98M0-36Q8-66 26-78', '#2f8f63', 3),
    [
      [-26, -84],
      [0, -100],
      [26, -78],
    ]
      .map(
        ([left, top]) =>
          times(5, (petal) =>
            disc(left + 8 * Math.cos(petal * 1.257), top + 8 * Math.sin(petal * 1.257), 6.5, bloom),
          ) + disc(left, top, 4, '#ffc857'),
      )
      .join(''),
    shape('M-8-44H8V-34Q24-20 14 0H-14Q-24-20-8-34z', '#1f68bd'),
  );
