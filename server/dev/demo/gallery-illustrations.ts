import { drawObject, drawScene } from './illustration.ts';

const PARTY_COLORS = ['#F43F5E', '#FBBF24', '#34D399', '#60A5FA', '#C084FC'];

function repeatShape(count: number, drawShape: (index: number, color: string) => string): string {
  return Array.from({ length: count }, (_, index) =>
    drawShape(index, PARTY_COLORS[index % PARTY_COLORS.length] ?? '#FFFFFF'),
  ).join('');
}

function drawFirework(x: number, y: number, radius: number, color: string): string {
  const rays = repeatShape(
    16,
    (index) =>
      `<g transform="rotate(${index * 22.5})"><path d="M0 ${radius * 0.35}V${radius * 0.8}"/><circle cy="${radius}" r="3"/></g>`,
  );
  return `<g transform="translate(${x} ${y})" stroke="${color}" stroke-width="8" stroke-linecap="round">${rays}</g>`;
}

export const SUMMER_PARTY_ILLUSTRATIONS = [
  drawScene(
    ['#38BDF8', '#E0F2FE'],
    `<circle cx="840" cy="170" r="90" fill="#FEF9C3"/><rect y="430" width="1200" height="140" fill="#0284C7"/>
     <path d="M0 560Q600 490 1200 550V750H0Z" fill="#FDE68A"/>
     <g transform="rotate(-9 540 640)"><rect x="532" y="300" width="14" height="350" rx="7" fill="#7C2D12"/>
     <path d="M340 340a200 170 0 0 1 400 0q-66-40-133 0q-67-40-134 0q-66-40-133 0Z" fill="#F43F5E"/></g>
     <circle cx="760" cy="630" r="44" fill="#FFF"/><path d="M716 630a44 44 0 0 1 88 0Z" fill="#5865F2"/>`,
  ),
  drawScene(
    ['#1E1B4B', '#7C3AED'],
    `${drawFirework(430, 240, 150, '#FBBF24')}${drawFirework(760, 190, 120, '#F472B6')}${drawFirework(660, 420, 85, '#5EEAD4')}
     ${repeatShape(12, (index) => `<rect x="${index * 100}" y="${570 + ((index * 37) % 80)}" width="92" height="200" fill="#151233"/>`)}`,
  ),
  drawScene(
    ['#FDBA74', '#FB7185'],
    repeatShape(5, (index, color) => {
      const [x, y] = [340 + index * 130, 230 + (index % 2) * 110];
      return `<path d="M${x} ${y + 100}Q${x} 600 600 750" fill="none" stroke="#FFF" stroke-width="4"/>
        <ellipse cx="${x}" cy="${y}" rx="84" ry="104" fill="${color}"/>
        <ellipse cx="${x - 30}" cy="${y - 42}" rx="14" ry="26" fill="#FFF" opacity=".45"/>`;
    }),
  ),
  drawObject(
    ['#2DD4BF', '#0F766E'],
    `<path d="M-85 10H85L0 230Z" fill="#F59E0B"/><circle cx="-48" cy="-20" r="68" fill="#FBCFE8"/>
     <circle cx="48" cy="-20" r="68" fill="#FEF3C7"/><circle cy="-105" r="70" fill="#92400E"/>
     <circle cy="-190" r="22" fill="#E11D48"/>`,
  ),
  drawScene(
    ['#FDE68A', '#FB923C'],
    `<circle cx="600" cy="480" r="190" fill="#FFF7ED" opacity=".8"/><rect y="500" width="1200" height="250" fill="#0E7490"/>
     <path d="M610 150V470H800ZM585 220V470H440Z" fill="#FFF"/><path d="M410 490H820L750 570H480Z" fill="#1E1B4B"/>
     <path d="M300 640H520M640 680H900" stroke="#67E8F9" stroke-width="10" stroke-linecap="round"/>`,
  ),
  drawScene(
    ['#7DD3FC', '#F0FDF4'],
    `<path d="M0 540Q600 450 1200 540V750H0Z" fill="#4ADE80"/><path d="M0 90H1200" stroke="#FFF" stroke-width="5"/>
     ${repeatShape(12, (index, color) => `<path d="M${index * 100 + 8} 90h84l-42 90Z" fill="${color}"/>`)}
     <rect x="400" y="420" width="400" height="200" fill="#FFF"/><path d="M360 430L600 240L840 430Z" fill="#F43F5E"/>
     <path d="M520 620L600 450L680 620Z" fill="#881337"/>`,
  ),
];

export const NEW_CENTRE_ILLUSTRATIONS = [
  drawScene(
    ['#4338CA', '#FDA4AF'],
    `<circle cx="860" cy="400" r="130" fill="#FEF3C7"/><rect y="600" width="1200" height="150" fill="#151233"/>
     <path d="M220 600V380l140-80v80l140-80v80l140-80v80H800V600Z" fill="#1E1B4B"/>
     ${repeatShape(5, (index) => `<rect x="${260 + index * 106}" y="480" width="72" height="120" rx="6" fill="#FDBA74"/>`)}`,
  ),
  drawScene(
    ['#E0E7FF', '#A5B4FC'],
    `<rect y="650" width="1200" height="100" fill="#6366F1"/>
     ${repeatShape(12, (index) => `<rect x="${318 + (index % 4) * 146}" y="${160 + Math.floor(index / 4) * 165 + (index % 3) * 14}" width="122" height="${110 - (index % 3) * 14}" rx="8" fill="${index % 2 ? '#F59E0B' : '#D97706'}"/>`)}
     <path d="M290 110V650M910 110V650M290 278H910M290 443H910M290 608H910" stroke="#312E81" stroke-width="16"/>`,
  ),
  drawObject(
    ['#0891B2', '#164E63'],
    `<rect x="-230" y="-120" width="300" height="200" rx="18" fill="#FFF"/><path d="M84-60H170L230 15V80H84Z" fill="#34D399"/>
     <path d="M108-38H160L198 12H108Z" fill="#ECFEFF"/><path d="M-65-90L-120-8H-85L-100 55L-40-32H-76Z" fill="#FBBF24"/>
     <g fill="#0F172A" stroke="#CBD5E1" stroke-width="10"><circle cx="-140" cy="95" r="40"/><circle cx="150" cy="95" r="40"/></g>`,
  ),
];
