import {
  box,
  branch,
  BRASS,
  CLAY,
  disc,
  INK,
  line,
  LINEN,
  moved,
  OAK,
  raised,
  SAGE,
  scatter,
  shape,
  sheet,
  times,
  WALNUT,
} from './shapes.js';

/** Three paints, laid out with oak, terrazzo and linen. */
export const swatches = (paints) =>
  sheet(
    '#efe9df',
    raised(box(130, 130, 420, 740, OAK, 4)),
    times(34, (grain) =>
      line(
        `M${142 + grain * 12} 130q${scatter(grain) * 20 - 10} 370 0 740`,
        '#7a523630',
        1 + scatter(grain + 9) * 2,
      ),
    ),
    raised(box(1060, 110, 410, 410, '#f8f4ec', 4)),
    times(130, (chip) =>
      moved(
        `translate(${1084 + scatter(chip + 1) * 362} ${134 + scatter(chip + 200) * 362}) rotate(${chip * 47}) scale(${0.3 + scatter(chip + 400)})`,
        shape('M-12 -6l14 -7 11 12 -9 11 -13 -3z', [CLAY, SAGE, '#d8c8b0', '#8b8680'][chip % 4]),
      ),
    ),
    raised(box(1000, 580, 440, 300, '#d8c8b0', 4)),
    times(73, (thread) =>
      line(`M${1003 + thread * 6} 580v300M1000 ${582 + thread * 4.1}h440`, '#ffffff38', 1.5),
    ),
    ...paints.map((paint, index) =>
      moved(
        `translate(${390 + index * 265} ${290 - index * 22}) rotate(${index * 5 - 5})`,
        raised(box(0, 0, 280, 470, '#fffdf8', 6)),
        box(14, 14, 252, 370, paint, 2),
        times(index + 1, (dot) => disc(36 + dot * 26, 427, 8, INK)),
      ),
    ),
    raised(disc(1330, 740, 52, BRASS)) + disc(1330, 740, 36, '#cfab62'),
    raised(branch(560, 930, 78, 1.7)),
  );

const furniture = (x, y, width, height, fill, radius = 8) =>
  raised(box(x, y, width, height, fill, radius));
const door = (x, y, angle) =>
  moved(
    `translate(${x} ${y}) rotate(${angle})`,
    line('M0 0v-90a90 90 0 0 1 90 90', '#2f2d2b99', 2),
  );

/** A furnished flat from above. */
export const flatPlan = () =>
  sheet(
    '#faf7f1',
    box(200, 140, 1200, 740, '#ead9bd'),
    times(37, (board) => line(`M200 ${140 + board * 20}h1200`, '#7a52361a', 1.5)),
    box(640, 600, 760, 280, '#e3e0da'),
    times(19, (joint) =>
      line(`M${640 + joint * 40} 600v280M640 ${600 + (joint % 7) * 40}h760`, '#fff', 1.5),
    ),
    box(560, 220, 330, 290, LINEN, 6),
    furniture(810, 225, 110, 280, CLAY, 20),
    times(3, (seat) => box(816, 243 + seat * 82, 76, 78, '#cb7f64', 10)),
    raised(disc(715, 365, 48, WALNUT)),
    furniture(560, 250, 80, 80, SAGE, 26),
    box(210, 500, 76, 370, SAGE) + box(210, 794, 420, 76, SAGE) + box(224, 580, 48, 80, '#fff', 10),
    times(4, (ring) => disc(440 + (ring % 2) * 34, 816 + Math.floor(ring / 2) * 32, 12, INK)),
    furniture(390, 610, 190, 90, '#fdfbf7'),
    times(4, (chair) =>
      moved(`rotate(${chair * 90 + 45} 370 330)`, furniture(345, 218, 50, 50, WALNUT, 16)),
    ),
    raised(disc(370, 330, 78, '#fdfbf7')),
    furniture(1130, 240, 258, 220, '#fffdf8', 12),
    box(1130, 240, 90, 220, '#a9825f', 12),
    times(
      2,
      (side) =>
        box(1326, 256 + side * 100, 48, 88, '#e6dccb', 12) +
        box(1334, 180 + side * 290, 54, 50, WALNUT, 6),
    ),
    box(1100, 540, 290, 54, OAK),
    box(1296, 620, 92, 240, '#fff', 44) + box(1308, 634, 68, 212, '#dbe6e8', 34),
    box(1110, 812, 150, 58, WALNUT, 6) + disc(1185, 840, 22, '#fff'),
    box(650, 812, 190, 58, OAK),
    line('M880 880H200V140H1400V880H970', INK, 20),
    line('M960 140V600h20M1070 600H1400M1090 600v60M1090 750V880M640 880V740', INK, 12),
    times(3, (window) => box(290 + window * 385, 131, 220, 18, '#cfe0e6')),
    door(880, 880, 0) + door(980, 600, 0) + door(1090, 660, 90),
    line(
      'M200 80H1400M200 66v28M960 66v28M1400 66v28M130 140V880M116 140h28M116 880h28',
      '#8b8680',
      2,
    ),
  );
