import {
  chairFront,
  chairSide,
  cup,
  floor,
  lamp,
  laptop,
  plant,
  shutter,
  table,
  vase,
  wall,
  window,
} from './furniture.js';
import { cirque, garden, lagoon, leaf, sunset, volcano } from './landscapes.js';
import { disc, fade, framed, line, oval, place, rect, shape, times } from './shapes.js';

const BRIGHTS = ['#ffc857', '#f28b6b', '#58b7c4', '#1f68bd', '#8fc98a'];

const shelf = (x, y, count) =>
  times(count, (index) =>
    rect(
      x + 14 + index * 19,
      y - 50 - ((index * 7) % 16),
      16,
      50 + ((index * 7) % 16),
      BRIGHTS[(index + count) % 5],
      2,
    ),
  ) + rect(x, y, 200, 11, '#a9713f', 3);

const vanille = [
  wall('#fbf0d5', '#f5e2b8'),
  floor('#c99763', '#dcb07e'),
  oval(600, 676, 400, 56, '#f6ecd6'),
  window(420, 100, 360, 320, 2, garden),
  shutter(304, 86, 348, '#5aa79a'),
  shutter(800, 86, 348, '#5aa79a'),
  rect(84, 150, 140, 180, '#a9713f', 4),
  rect(92, 158, 124, 164, '#fffdf6'),
  place(154, 304, 0.6, leaf(-18, 190, 1), leaf(16, 210, 2)),
  shelf(950, 220, 8),
  shelf(950, 330, 5),
  cup(1110, 330, '#f28b6b'),
  rect(950, 430, 200, 150, '#b9814d', 6),
  times(
    2,
    (index) =>
      rect(962, 442 + index * 66, 176, 58, '#cb955f', 4) +
      disc(1050, 471 + index * 66, 5, '#6b4226'),
  ),
  chairFront(600, 630, 1.1, '#17549c'),
  table(600, 690, 440, 150, '#c58a52'),
  laptop(520, 522),
  vase(730, 524, '#fff6d0'),
  cup(650, 528),
  chairSide(310, 700, 1.05, '#e2a13c'),
  chairSide(890, 700, '-1.05 1.05', '#e2a13c'),
  plant(120, 660, 0.9, '#d9774f'),
];

const mafate = [
  wall('#e6eef2', '#d3e0e6'),
  floor('#b98a5e', '#d3a878'),
  shape('M220 596H980L1110 730H90z', '#e9e4d8'),
  window(220, 80, 760, 350, 3, cirque),
  rect(1030, 190, 220, 150, '#232b38', 8),
  rect(1038, 198, 200, 134, '#f4f8fd', 3),
  times(5, (index) =>
    rect(1056 + index * 30, 290 - index * 17, 20, 28 + index * 17, BRIGHTS[2 + (index % 2)], 3),
  ),
  disc(110, 190, 44, '#6b4226'),
  disc(110, 190, 38, '#ffffff'),
  line('M110 164V190L128 200', '#232b38', 4),
  lamp(350, 110, '#d6a35c'),
  lamp(850, 110, '#d6a35c'),
  times(4, (index) => chairFront(405 + index * 130, 630, 1.02, '#1f6f6b')),
  table(600, 696, 680, 152, '#b8733c'),
  laptop(430, 526),
  vase(600, 524, '#e6492f'),
  shape('M700 512h70l10 20h-76z', '#ffffff'),
  cup(520, 532),
  cup(820, 530),
  chairSide(215, 706, 1.05, '#27857f'),
  chairSide(985, 706, '-1.05 1.05', '#27857f'),
  plant(70, 640, 0.95, '#f4f1ea'),
  plant(1140, 650, 0.75, '#d9774f'),
];

const stool = (x, fill) =>
  place(
    x,
    722,
    1,
    oval(0, 0, 50, 7, '#00000018'),
    line('M-22-120L-36 0M22-120L36 0M-30-44H30', '#39424f', 6),
    rect(-42, -136, 84, 22, fill, 11),
  );

const lagon = [
  wall('#e2f6f3', '#c9ece8'),
  floor('#e3cfa9', '#f0e1c2'),
  window(500, 70, 620, 390, 3, lagoon),
  rect(74, 124, 360, 280, '#b9c5d0', 10),
  rect(81, 131, 346, 266, '#ffffff', 5),
  times(8, (index) =>
    rect(
      104 + (index % 3) * 56,
      160 + Math.floor(index / 3) * 60,
      44,
      44,
      BRIGHTS[(index * 2) % 5],
      3,
    ),
  ),
  line('M296 270L326 226L354 246L400 180M380 182L400 180L404 200', '#1f68bd', 5),
  line('M296 312H402M296 336H376M104 364H300', '#b9c5d0', 6),
  lamp(300, 76, '#f28b6b'),
  lamp(600, 110, '#ffc857'),
  plant(1110, 660, 0.95, '#ffffff'),
  table(590, 690, 720, 180, '#f3dcb2'),
  laptop(720, 492),
  cup(620, 498, '#f28b6b'),
  cup(830, 496, '#1f68bd'),
  shape('M430 476h110l6 24H420z', '#ffffff'),
  vase(350, 496, '#f28b6b'),
  times(4, (index) => stool(365 + index * 150, BRIGHTS[index])),
  plant(100, 680, 0.7, '#1f68bd'),
];

const varangue = [
  sunset,
  floor('#9a5f38', '#bd7f4d'),
  times(15, (index) => line(`M${index * 80} 466l80 84m0-84l-80 84m0 0v-84`, '#fffaf0', 5)),
  rect(0, 454, 1200, 14, '#fffaf0'),
  rect(0, 548, 1200, 14, '#fffaf0'),
  [20, 390, 810, 1180]
    .map(
      (x) =>
        rect(x - 15, 60, 30, 504, '#fffaf0') +
        rect(x + 6, 60, 9, 504, '#00000012') +
        line(
          `M${x - 80} 96Q${x - 14} 110 ${x - 12} 190M${x + 80} 96Q${x + 14} 110 ${x + 12} 190`,
          '#fffaf0',
          8,
        ),
    )
    .join(''),
  rect(0, 0, 1200, 64, '#17549c'),
  times(30, (index) => rect(index * 40, 0, 2, 64, '#00000022')),
  rect(0, 60, 1200, 22, '#fffaf0'),
  times(25, (index) =>
    place(
      index * 48,
      80,
      2,
      shape('M0 0h24v6c0 9-9 9-12 20c-3-11-12-11-12-20zm12 5l-3.5 5l3.5 5l3.5-5z', '#fffaf0'),
    ),
  ),
  lamp(215, 220, '#d6a35c'),
  lamp(985, 220, '#d6a35c'),
  oval(600, 690, 370, 46, '#ecd9b4'),
  table(600, 700, 340, 140, '#fffaf0'),
  vase(600, 544, '#e6492f'),
  cup(510, 548, '#58b7c4'),
  cup(690, 548, '#58b7c4'),
  chairSide(350, 706, 1.08, '#e0ae62'),
  chairSide(850, 706, '-1.08 1.08', '#e0ae62'),
  plant(120, 720, 0.95, '#1f68bd'),
  plant(1085, 720, 0.85, '#1f68bd'),
];

const seatRow = (y, scale, count, fill) =>
  [-1, 1]
    .map((side) =>
      times(count, (index) =>
        place(
          600 + side * (105 + index * 104) * scale,
          y,
          scale,
          rect(-47, -70, 94, 150, fill, 24),
          rect(-35, -62, 70, 10, '#ffffff26', 5),
          rect(-47, 0, 94, 80, '#00000022'),
        ),
      ),
    )
    .join('');

const fournaise = [
  fade(0, 0, 1200, 560, '#232a44', '#39405f'),
  [0, 980]
    .map((x) =>
      times(10, (index) => rect(x + 4 + index * 22, 0, 14, 560, index % 2 ? '#a9713f' : '#bd8550')),
    )
    .join(''),
  floor('#4a4560', '#5d5673'),
  rect(278, 78, 644, 344, '#12162a', 10),
  framed(290, 90, 620, 320, volcano),
  shape('M230 490H970L1040 540H160z', '#d6a36b'),
  rect(160, 540, 880, 30, '#8f5c33'),
  [250, 950]
    .map(
      (x) =>
        shape(`M${x - 12} 30h24L${x + 110} 520H${x - 110}z`, '#fff3c41c') +
        rect(x - 16, 0, 32, 34, '#12162a', 6) +
        oval(x, 34, 14, 5, '#fff3c4'),
    )
    .join(''),
  rect(852, 410, 32, 100, '#6b4226'),
  rect(830, 506, 76, 10, '#4f301b', 3),
  shape('M816 386h104l-10 34h-84z', '#bd8550'),
  line('M846 390q-2-26-22-32', '#cfd6e2', 3),
  disc(823, 358, 5, '#cfd6e2'),
  plant(270, 520, 0.55, '#f4f1ea'),
  seatRow(620, 0.72, 8, '#b23f2e'),
  seatRow(678, 0.92, 6, '#d1512f'),
  seatRow(756, 1.2, 5, '#e8683a'),
];

export const ROOM_PICTURES = { vanille, mafate, lagon, varangue, fournaise };
