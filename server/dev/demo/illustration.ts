/** Returns a 1200 × 750 SVG document with `shapes` over a vertical gradient. */
export function drawScene([topColor, bottomColor]: [string, string], shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" viewBox="0 0 1200 750">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="1200" height="750" fill="url(#background)"/>${shapes}</svg>`;
}

/** Returns a scene with one object in a halo. `shapes` are drawn around the origin, within a radius of 240. */
export function drawObject(gradientColors: [string, string], shapes: string): string {
  return drawScene(
    gradientColors,
    `<g transform="translate(600 375)">
      <circle r="420" fill="#fff" opacity=".05"/><circle r="300" fill="#fff" opacity=".1"/>${shapes}</g>`,
  );
}
