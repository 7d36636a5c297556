// SVG parts for the post illustrations. Each function takes the position of the part's base.

const NAVY = '#1E1B4B';
const TYRE = '#0B0A24';

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function positionShapes(x: number, y: number, scale: number, shapes: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes}</g>`;
}

export function drawSun(x: number, y: number, radius: number, color = '#FFE5B0'): string {
  return `<g fill="${color}"><circle cx="${x}" cy="${y}" r="${radius * 1.7}" opacity=".08"/>
    <circle cx="${x}" cy="${y}" r="${radius * 1.3}" opacity=".14"/><circle cx="${x}" cy="${y}" r="${radius}"/></g>`;
}

export function drawStars(count: number): string {
  return repeatShape(
    count,
    (index) =>
      `<circle cx="${(index * 373 + 60) % 1200}" cy="${((index * index * 47) % 290) + 20}" r="${1.5 + (index % 3)}" fill="#fff" opacity=".6"/>`,
  );
}

export function drawCloud(x: number, y: number, scale = 1): string {
  return positionShapes(
    x,
    y,
    scale,
    '<path d="M-80 0a30 30 0 0 1 8-58a48 48 0 0 1 92-12a36 36 0 0 1 58 22a25 25 0 0 1-4 48z" fill="#fff" opacity=".85"/>',
  );
}

export function drawHills(farColor: string, nearColor: string): string {
  return `<path d="M0 480Q170 380 380 455T800 470T1200 400V750H0z" fill="${farColor}"/>
    <path d="M0 575Q260 505 560 560T1200 555V750H0z" fill="${nearColor}"/>`;
}

export function drawGround(color: string): string {
  return `<rect y="640" width="1200" height="110" fill="${color}"/>`;
}

export function drawRoad(color: string): string {
  const markings = repeatShape(
    8,
    (index) => `<rect x="${index * 200}" y="698" width="100" height="9" rx="4" fill="#fff" opacity=".35"/>`,
  );
  return drawGround(color) + markings;
}

export function drawTree(x: number, y: number, scale: number, color: string): string {
  return positionShapes(
    x,
    y,
    scale,
    `<rect x="-7" y="-70" width="14" height="70" fill="${NAVY}"/><rect x="-46" y="-190" width="92" height="140" rx="46" fill="${color}"/>
     <path d="M0-190a46 46 0 0 1 46 46v48a46 46 0 0 1-46 46z" opacity=".14"/>`,
  );
}

export function drawWindTurbine(x: number, y: number, scale: number, angle: number): string {
  const blades = repeatShape(
    3,
    (index) => `<path d="M0 0Q18-40 0-135Q-8-50 0 0z" transform="rotate(${angle + index * 120})"/>`,
  );
  return positionShapes(
    x,
    y,
    scale,
    `<g fill="#F4F4FF"><path d="M-9 0L-4-260h8L9 0z"/><g transform="translate(0 -260)">${blades}<circle r="11"/></g></g>`,
  );
}

export function drawTruck(x: number, y: number, scale: number, cabColor = '#5865F2'): string {
  const wheels = [48, 98, 236].map(
    (wheelX) =>
      `<circle cx="${wheelX}" cy="-20" r="22" fill="${TYRE}"/><circle cx="${wheelX}" cy="-20" r="8" fill="#C3CADB"/>`,
  );
  return positionShapes(
    x,
    y,
    scale,
    `<rect y="-132" width="190" height="104" rx="10" fill="#F4F4FF"/><rect y="-52" width="190" height="10" fill="${cabColor}"/>
     <path d="M108-108a22 22 0 1 0 0 32" fill="none" stroke="${cabColor}" stroke-width="9" stroke-linecap="round"/>
     <circle cx="114" cy="-92" r="6" fill="#FBBF24"/>
     <path d="M196-106h44q10 0 16 10l22 36v32h-82z" fill="${cabColor}"/><path d="M212-94h26l20 32h-46z" fill="#DCE3FF"/>
     <rect x="268" y="-52" width="10" height="10" rx="3" fill="#FFE5B0"/>${wheels.join('')}`,
  );
}

export function drawWarehouse(x: number, y: number, scale: number, wallColor = NAVY): string {
  const docks = repeatShape(
    5,
    (index) => `<rect x="${44 + index * 116}" y="-226" width="80" height="22" rx="11" fill="#8F9BFF"/>
      <rect x="${44 + index * 116}" y="-160" width="80" height="160" rx="8" fill="${index === 2 ? '#FFE5B0' : '#FFB866'}"/>
      <path d="M${44 + index * 116}-135h80m-80 22h80m-80 22h80" stroke="${NAVY}" stroke-width="3" opacity=".18"/>`,
  );
  return positionShapes(
    x,
    y,
    scale,
    `<path d="M0 0v-270l150-70v70l150-70v70l150-70v70h182V0z" fill="${wallColor}"/>${docks}`,
  );
}

export function drawParcel(x: number, y: number, size: number, color = '#FFB866'): string {
  return positionShapes(
    x,
    y,
    size / 100,
    `<rect y="-100" width="100" height="100" rx="7" fill="${color}"/><rect x="40" y="-100" width="20" height="38" fill="#fff" opacity=".55"/>
     <rect x="12" y="-28" width="30" height="14" rx="3" fill="${NAVY}" opacity=".3"/>`,
  );
}

const SKIN_COLORS = ['#F6C9A3', '#8D5A3B', '#E0A578', '#5F3B28', '#FAD7BC'];
const SHIRT_COLORS = ['#5865F2', '#F472B6', '#FBBF24', '#2DD4BF', '#FB923C', '#A78BFA'];

/** `variant` selects the colours, the hair and the pose. */
export function drawPerson(x: number, y: number, scale: number, variant: number, hasHelmet = false): string {
  const skinColor = SKIN_COLORS[variant % SKIN_COLORS.length];
  const shirtColor = SHIRT_COLORS[variant % SHIRT_COLORS.length];
  const rightArm = variant % 3 === 0 ? 'M34-196L66-226L74-276' : 'M34-196L52-124';
  const longHair =
    variant % 2 === 1 ? `<rect x="-36" y="-292" width="72" height="80" rx="32" fill="${TYRE}"/>` : '';
  const headwear = hasHelmet
    ? '<path d="M-32-266a32 32 0 0 1 64 0h8v8h-80v-8z" fill="#FBBF24"/>'
    : `<path d="M-30-256a30 33 0 1 1 60 0q-18-4-28-18q-10 14-32 18z" fill="${TYRE}"/>`;
  return positionShapes(
    x,
    y,
    scale,
    `<ellipse rx="52" ry="9" opacity=".18"/>${longHair}
     <g fill="none" stroke-linecap="round" stroke-linejoin="round">
       <path d="M-17-110V-14M17-110V-14" stroke="${NAVY}" stroke-width="28"/>
       <path d="M-34-196L-52-124${rightArm}" stroke="${skinColor}" stroke-width="20"/></g>
     <path d="M-38-104v-66h-14l6-26q6-22 30-22h32q24 0 30 22l6 26h-14v66z" fill="${shirtColor}"/>
     <circle cy="-252" r="29" fill="${skinColor}"/>${headwear}
     <path d="M-9-240q9 9 18 0" fill="none" stroke="${TYRE}" stroke-width="3" stroke-linecap="round"/>
     <circle cx="-10" cy="-252" r="3" fill="${TYRE}"/><circle cx="10" cy="-252" r="3" fill="${TYRE}"/>`,
  );
}

export function drawConfetti(count: number): string {
  return repeatShape(count, (index) => {
    const position = `${(index * 257 + 40) % 1200} ${((index * index * 61) % 330) + 30}`;
    const color = SHIRT_COLORS[index % SHIRT_COLORS.length];
    return `<rect width="22" height="9" rx="4" fill="${color}" transform="translate(${position}) rotate(${index * 47})"/>`;
  });
}
