export const times = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const rect = (x, y, width, height, fill, corner = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const oval = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const disc = (x, y, radius, fill) => oval(x, y, radius, radius, fill);

export const shape = (outline, fill) => `<path d="${outline}" fill="${fill}" fill-rule="evenodd"/>`;

export const line = (route, stroke, width) =>
  `<path d="${route}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const group = (transform, ...parts) => `<g transform="${transform}">${parts.join('')}</g>`;

export const place = (x, y, scale, ...parts) =>
  group(`translate(${x} ${y}) scale(${scale})`, ...parts);

/** Clips a drawing to a rectangle whose corner is its origin. */
export const framed = (x, y, width, height, ...parts) =>
  `<svg x="${x}" y="${y}" width="${width}" height="${height}">${parts.join('')}</svg>`;

export const fade = (x, y, width, height, top, bottom) => {
  const id = `fade${top}${bottom}`.replaceAll('#', '');
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>${rect(x, y, width, height, `url(#${id})`)}`;
};
