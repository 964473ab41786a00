import {
  blurred,
  box,
  BRASS,
  CLAY,
  disc,
  INK,
  line,
  LINEN,
  OAK,
  oval,
  pendant,
  plant,
  raised,
  SAGE,
  scatter,
  SHADE,
  shape,
  sheet,
  times,
  WALNUT,
} from './shapes.js';

/** Boards or tiles that are `width` wide at the wall and come towards the eye. */
const floor = (colour, width, joints = []) =>
  box(0, 780, 1600, 220, colour) +
  times(Math.ceil(1600 / width), (index) => {
    const [far, near] = [index * width, (index * width - 800) * 1.7 + 800];
    const tint = `rgba(255,255,255,${scatter(index + 1) * 0.12})`;
    return (
      shape(`M${far} 780h${width}L${near + width * 1.7} 1000H${near}z`, tint) +
      line(`M${far} 780L${near} 1000`, '#0002', 2)
    );
  }) +
  joints.map((y) => line(`M0 ${y}H1600`, '#0002', 2)).join('') +
  box(0, 758, 1600, 22, LINEN);

const sunlight = blurred(
  times(2, (pane) =>
    shape(`M${190 + pane * 190} ${90 + pane * 70}l160 60v400l-160 -40z`, '#fff8e655'),
  ),
);

const print = (x, y) =>
  raised(box(x, y, 170, 210, OAK)) +
  box(x + 6, y + 6, 158, 198, LINEN) +
  shape(`M${x + 36} ${y + 176}v-66a42 42 0 0 1 84 0v66z`, CLAY) +
  disc(x + 116, y + 62, 24, '#d9b26a');

const nightstand = (x) =>
  raised(box(x, 640, 170, 86, WALNUT, 10)) +
  line(`M${x} 683h170`, '#0003', 2) +
  disc(x + 85, 662, 5, BRASS) +
  pendant(x + 85, 400);

export const bedroom = (wall) =>
  sheet(
    wall,
    times(3, (panel) =>
      line(
        `M${[190, 480, 1170][panel]} 70h${[240, 640, 240][panel]}v640h-${[240, 640, 240][panel]}z`,
        '#ffffff40',
        5,
      ),
    ),
    sunlight,
    floor(OAK, 80),
    times(7, (fold) => box(fold * 21 - 6, 0, 24, 800, fold % 2 ? '#e6dccb' : LINEN, 10)),
    shape('M330 830h940l150 150H180z', '#e9e0d0'),
    print(715, 170),
    raised(times(8, (rib) => box(456 + rib * 86, 440, 85, 330, '#d8c8b0', 34))),
    blurred(oval(810, 905, 450, 26, '#2b1d1077')),
    raised(box(510, 545, 275, 130, '#fffdf8', 36), box(815, 545, 275, 130, '#fffdf8', 36)),
    raised(box(690, 590, 220, 95, CLAY, 26)),
    box(410, 820, 780, 80, '#c6b397', 22),
    shape(
      'M500 664h600q22 0 34 20l66 110v44q0 22 -24 22H424q-24 0 -24 -22v-44l66 -110q12 -20 34 -20z',
      '#fbf7ef',
    ),
    shape('M432 738h736l36 56v74H396v-74z', '#a9825f'),
    box(396, 794, 808, 74, '#00000018'),
    nightstand(225),
    nightstand(1205),
    box(250, 624, 96, 16, LINEN, 2) + box(258, 610, 80, 14, CLAY, 2),
    plant(1310, 640, 0.5, LINEN),
  );

const stool = (x) =>
  blurred(oval(x + 10, 945, 70, 10, SHADE)) +
  line(`M${x - 40} 770l-22 175M${x + 40} 770l22 175M${x - 54} 880h108`, INK, 7) +
  box(x - 62, 748, 124, 28, WALNUT, 14);

const front = (x, y, width, height) =>
  box(x + 2, y + 2, width - 4, height - 4, SAGE, 3) +
  line(`M${x + 20} ${y + 20}h${width - 40}v${height - 40}h${40 - width}z`, '#0000001c', 3);

export const kitchen = () =>
  sheet(
    '#ece5d8',
    times(168, (tile) =>
      box(
        120 + (tile % 42) * 25,
        290 + Math.floor(tile / 42) * 65,
        23,
        63,
        `rgba(255,255,255,${0.35 + scatter(tile) * 0.5})`,
        2,
      ),
    ),
    sunlight,
    floor(OAK, 80),
    raised(box(120, 560, 1050, 235, '#6f7d66'), box(1170, 80, 320, 715, '#6f7d66')),
    times(
      7,
      (door) => front(120 + door * 150, 562, 150, 215) + disc(195 + door * 150, 600, 6, BRASS),
    ),
    times(
      2,
      (door) =>
        front(1170 + door * 160, 80, 160, 190) +
        front(1170 + door * 160, 270, 160, 507) +
        box(1316 + door * 22, 450, 6, 110, BRASS, 3),
    ),
    box(112, 546, 1058, 16, '#faf8f3'),
    raised(box(120, 274, 1050, 16, OAK)),
    times(3, (jar) =>
      box(170 + jar * 52, 204 + jar * 14, 40, 70 - jar * 14, [CLAY, '#fffdf8', WALNUT][jar], 8),
    ),
    shape('M1000 236h110q-8 38 -55 38t-55 -38z', INK),
    line('M300 546v-88a32 32 0 0 1 64 0v18', BRASS, 8),
    disc(1070, 490, 56, WALNUT) + box(985, 436, 72, 110, OAK, 12),
    times(3, (lamp) => pendant(570 + lamp * 170, 190)),
    blurred(oval(760, 905, 400, 20, '#2b1d1077')),
    times(36, (slat) => box(398 + slat * 19, 660, 19, 240, slat % 2 ? '#c39a66' : OAK)),
    shape('M420 612h640l44 36v22H376v-22z', '#fdfbf7') + box(376, 648, 728, 22, '#e9e3d8'),
    plant(890, 634, 0.7, CLAY),
    times(3, (lemon) => disc(566 + lemon * 24, 600, 15, '#e6bf4e')) +
      shape('M534 602h112q-10 32 -56 32t-56 -32z', '#d9cdb9'),
    times(3, (seat) => stool(530 + seat * 210)),
  );

export const hall = (tile) =>
  sheet(
    '#e8dfd0',
    sunlight,
    floor(tile, 200, [822, 890, 985]),
    box(1130, 0, 470, 780, '#5d3f29'),
    times(16, (slat) => box(1132 + slat * 30, 0, 23, 780, slat % 3 ? OAK : '#c39a66')),
    raised(disc(700, 310, 176, BRASS)),
    disc(700, 310, 169, '#d9e0df') + line('M610 380L760 200M660 410L790 255', '#ffffff66', 18),
    pendant(990, 300),
    blurred(
      oval(720, 800, 290, 12, SHADE),
      oval(270, 852, 90, 12, SHADE),
      oval(1310, 880, 140, 14, SHADE),
    ),
    raised(box(430, 550, 540, 96, WALNUT, 12)),
    line('M610 550v96M790 550v96', '#0004', 2),
    times(3, (drawer) => disc(520 + drawer * 180, 598, 6, BRASS)),
    box(820, 534, 110, 16, LINEN, 2) + shape('M835 506h80q-6 28 -40 28t-40 -28z', INK),
    plant(490, 550, 0.55, LINEN),
    plant(250, 850, 1.6, CLAY),
    box(1180, 715, 230, 165, LINEN, 56) + oval(1295, 745, 108, 30, '#fffdf8'),
  );
