import { disc, fade, group, line, oval, place, rect, shape, times } from './shapes.js';

const GREENS = ['#1f6f54', '#2f8f63', '#4aa972'];

export const leaf = (angle, length, index) =>
  group(
    `rotate(${angle}) scale(${length / 200})`,
    line('M0 0V-90', GREENS[0], 4),
    shape('M0-70C-42-100-30-170 0-205C30-170 42-100 0-70z', GREENS[index % 3]),
    shape('M0-70V-205C30-170 42-100 0-70z', '#00000014'),
  );

const cloud = (x, y, scale, fill = '#ffffffdd') =>
  place(
    x,
    y,
    scale,
    shape('M-70 14a15 15 0 0 1 8-28a26 26 0 0 1 42-14a30 30 0 0 1 56 10a18 18 0 0 1 26 32z', fill),
  );

const palm = (x, y, scale, fill) =>
  place(
    x,
    y,
    scale,
    shape('M-8 0Q-4-120 34-220l9 3Q12-120 10 0z', '#7a5a44'),
    times(7, (index) =>
      group(
        `translate(38 -220) scale(${index % 2 ? -1 : 1} 1) rotate(${index * 15 - 50})`,
        shape('M0 0Q60-50 125 16Q62-14 0 6z', fill),
      ),
    ),
  );

const flameTree = (x, y, scale) =>
  place(
    x,
    y,
    scale,
    line('M0 0V-70M0-50L-50-105M0-60L56-108M0-70L-6-120', '#5b4034', 11),
    times(9, (index) =>
      oval(index * 28 - 112, -108 - Math.sin((index / 8) * Math.PI) * 22, 40, 20, '#c8372d'),
    ),
    times(7, (index) =>
      oval(
        index * 29 - 87,
        -124 - Math.sin((index / 6) * Math.PI) * 26,
        34,
        19,
        index % 2 ? '#f0603c' : '#e6492f',
      ),
    ),
  );

export const cirque = [
  fade(0, 0, 760, 360, '#8cc4ee', '#fdf0d8'),
  disc(560, 84, 38, '#fff3c4'),
  shape(
    'M0 190L70 120L120 150L200 62L236 96L262 70L330 160L400 128L470 176L560 130L620 160L700 84L760 130V360H0z',
    '#8fb1cf',
  ),
  shape('M200 62L186 150L226 220L236 96zM700 84L680 170L730 230L760 130z', '#7fa2c4'),
  cloud(420, 196, 1.3),
  cloud(110, 70, 0.7),
  shape(
    'M0 150L60 176L130 168L210 236L300 262L390 310L480 250L540 190L590 176L650 214L760 170V360H0z',
    '#4f8f8c',
  ),
  shape('M130 168L120 260L190 340L210 236zM590 176L570 270L630 340L650 214z', '#437f80'),
  shape('M0 250Q120 240 220 300T420 320T620 280T760 270V360H0z', '#2f7659'),
].join('');

export const lagoon = [
  fade(0, 0, 1200, 220, '#79c3f0', '#e9f8fb'),
  cloud(170, 90, 0.9),
  cloud(470, 140, 0.6),
  rect(0, 215, 1200, 40, '#1d7fb8'),
  fade(0, 250, 1200, 130, '#25b7c9', '#a5ecdf'),
  line('M10 251H130M170 251H330M370 251H520M560 251H700', '#ffffff', 5),
  line('M90 290h60M300 280h44M230 312h70', '#ffffff88', 3),
  shape('M262 208V150L296 208zM256 208V166L234 208zM230 212h70l-10 10h-52z', '#ffffff'),
  shape('M0 370Q300 320 700 330V480H0z', '#fbe9c4'),
  palm(560, 380, '-1.15 1.15', '#1f7a58'),
  palm(40, 400, 0.95, '#2f8f63'),
].join('');

export const garden = [
  fade(0, 0, 400, 340, '#b5def5', '#fdf6dc'),
  cloud(290, 60, 0.6),
  shape('M0 200L90 140L170 180L270 130L400 200V340H0z', '#9cc7b4'),
  rect(0, 250, 400, 90, '#86c07a'),
  flameTree(170, 275, 1),
  times(7, (index) => disc(index * 62, 330 - (index % 2) * 14, 44, GREENS[1 + (index % 2)])),
].join('');

export const sunset = [
  fade(0, 0, 1200, 400, '#7fb2e0', '#ffd9a0'),
  disc(600, 350, 120, '#fff0c055'),
  disc(600, 350, 66, '#fff4cf'),
  cloud(330, 250, 1.1, '#fff3e4cc'),
  cloud(800, 210, 0.9, '#fff3e4cc'),
  fade(0, 380, 1200, 180, '#3f8fbd', '#73c3cf'),
  line('M545 392h110M565 408h70M580 424h40', '#fff0c8', 5),
  shape('M800 382L900 330L980 300L1060 230L1130 250L1200 190V560H760z', '#5b8f96'),
  palm(90, 540, 1.5, '#1f6f54'),
  flameTree(1030, 520, 1.25),
  times(19, (index) => disc(index * 68, 530 - (index % 3) * 12, 56, GREENS[index % 2])),
].join('');

export const volcano = [
  fade(0, 0, 620, 320, '#2c2a5e', '#f08a5d'),
  times(22, (index) => disc((index * 173) % 620, (index * 47) % 130, 1.4, '#ffffffbb')),
  disc(310, 150, 110, '#ffb04a22'),
  disc(310, 150, 66, '#ffb04a44'),
  line('M310 160V84M300 160Q292 100 264 104M320 160Q330 96 358 106', '#ffd166', 6),
  times(6, (index) =>
    disc(250 + index * 24, 84 - Math.sin((index / 5) * Math.PI) * 22, 3, '#ffd166'),
  ),
  shape('M0 270Q170 250 276 152Q310 164 344 152Q450 250 620 262V320H0z', '#35243f'),
  line('M304 162Q296 200 266 222T226 290M322 162Q330 206 362 232T384 296', '#ff7a3d', 6),
  shape('M0 296Q160 270 310 298T620 290V320H0z', '#1f1830'),
].join('');
