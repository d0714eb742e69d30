const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const between = (a, b) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** A finger's points as an SVG path. It curves from midpoint to midpoint, so it has no corners. */
export const strokePath = (points) => {
  const curves = points
    .slice(1, -1)
    .map((point, index) => `Q${at(point)} ${at(between(point, points[index + 2]))}`);
  return `M${at(points[0])}${curves.join('')}L${at(points.at(-1))}`;
};
