// SVG for the demo's pictures, on a sheet of 1,600 by 1,000. There is no text: a server may have no fonts.

export const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
export const oval = (x, y, across, down, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;
export const disc = (x, y, radius, fill) => oval(x, y, radius, radius, fill);
export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
export const line = (path, colour, width) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
export const moved = (transform, ...parts) => `<g transform="${transform}">${parts.join('')}</g>`;
export const blurred = (...parts) => `<g filter="url(#blur)">${parts.join('')}</g>`;
export const raised = (...parts) => `<g filter="url(#shadow)">${parts.join('')}</g>`;
export const times = (length, draw) => Array.from({ length }, (_, index) => draw(index)).join('');

/** Looks random, from 0 to 1, and is the same in every run. */
export const scatter = (index) => Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;

export const [OAK, WALNUT, BRASS, LINEN, CLAY, SAGE, INK, SHADE] = [
  '#cfa877',
  '#7a5236',
  '#b8924a',
  '#f4eee3',
  '#b9654a',
  '#9aa98f',
  '#2f2d2b',
  '#2b1d1040',
];

export const branch = (x, y, angle, scale) =>
  moved(
    `translate(${x} ${y}) rotate(${angle}) scale(${scale})`,
    line('M0 0V-200', '#5b5a3c', 3),
    times(11, (leaf) =>
      moved(
        `translate(0 ${-70 - leaf * 13}) rotate(${leaf % 2 ? 42 : -42})`,
        oval(0, -20, 7, 21, leaf % 3 ? '#66784f' : '#87976b'),
      ),
    ),
  );

export const plant = (x, y, scale, pot) =>
  moved(
    `translate(${x} ${y}) scale(${scale})`,
    times(5, (index) => branch(0, -80, index * 15 - 30, 0.8 + scatter(index + 3) * 0.5)),
    shape(
      'M-26 -100h52c0 22 26 30 22 62q-4 38 -26 38h-44q-22 0 -26 -38c-4 -32 22 -40 22 -62z',
      pot,
    ),
  );

export const pendant = (x, y) =>
  blurred(disc(x, y, 62, '#fff1cf99')) +
  line(`M${x} 0V${y}`, INK, 2) +
  box(x - 9, y - 56, 18, 24, BRASS, 3) +
  disc(x, y, 38, '#fffaf0');

export const sheet = (ground, ...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1000">
    <filter id="blur" x="-50%" y="-150%" width="200%" height="400%"><feGaussianBlur stdDeviation="14"/></filter>
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="180%">
      <feDropShadow dx="6" dy="9" stdDeviation="8" flood-color="#2b1d10" flood-opacity=".25"/>
    </filter>
    <linearGradient id="daylight"><stop stop-color="#fff6e0" stop-opacity=".2"/><stop offset="1" stop-color="#2b1d10" stop-opacity=".1"/></linearGradient>
    ${box(0, 0, 1600, 1000, ground)}${parts.join('')}${box(0, 0, 1600, 1000, 'url(#daylight)')}
  </svg>`;
