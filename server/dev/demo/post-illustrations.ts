import { drawObject, drawScene } from './illustration.ts';
import {
  drawCloud,
  drawConfetti,
  drawGround,
  drawHills,
  drawParcel,
  drawPerson,
  drawRoad,
  drawStars,
  drawSun,
  drawTree,
  drawTruck,
  drawWarehouse,
  drawWindTurbine,
  positionShapes,
  repeatShape,
} from './scenery.ts';

const PARCEL_COLORS = ['#FFB866', '#FFE5B0', '#F59E5B', '#8F9BFF'];

function drawRack(x: number): string {
  const shelves = repeatShape(3, (shelfIndex) => {
    const y = 290 + shelfIndex * 160;
    const parcels = repeatShape(3, (index) =>
      drawParcel(
        x + 26 + index * 108,
        y,
        96 - ((index + shelfIndex) % 3) * 16,
        PARCEL_COLORS[(index + shelfIndex * 2 + x) % 4],
      ),
    );
    return `${parcels}<rect x="${x}" y="${y}" width="360" height="14" fill="#5865F2"/>`;
  });
  return `${shelves}<path d="M${x} 160V640M${x + 360} 160V640" stroke="#8F9BFF" stroke-width="14" stroke-linecap="round"/>`;
}

function drawCeilingLamps(): string {
  return repeatShape(3, (index) =>
    positionShapes(
      220 + index * 380,
      0,
      1,
      `<path d="M-40 96L-190 640h380L40 96z" fill="#FFE5B0" opacity=".07"/><circle cy="94" r="18" fill="#FFE5B0"/>
       <path d="M-3 0h6v50a48 46 0 0 1 45 46h-96a48 46 0 0 1 45-46z" fill="#15123A"/>`,
    ),
  );
}

function drawBunting(): string {
  const flagColors = ['#F472B6', '#FBBF24', '#5865F2', '#fff'];
  const flags = repeatShape(13, (index) => {
    const x = 30 + index * 95;
    return `<path d="M-28 0h56L0 62z" fill="${flagColors[index % 4]}" transform="translate(${x} ${40 + (x * (1200 - x)) / 4500}) rotate(${(600 - x) / 40})"/>`;
  });
  return `<path d="M0 40Q600 200 1200 40" fill="none" stroke="#fff" stroke-width="4"/>${flags}`;
}

export const POST_ILLUSTRATIONS = {
  centreAtDusk: drawScene(
    ['#3F3D9E', '#FFB36B'],
    drawStars(16) +
      drawSun(900, 370, 135) +
      drawHills('#8B5CAE', '#4B3A8F') +
      drawWarehouse(130, 640, 1) +
      drawGround('#15123A') +
      drawTruck(810, 668, 1),
  ),
  racks: drawScene(
    ['#26236B', '#4B3A8F'],
    drawCeilingLamps() +
      drawGround('#352F7E') +
      drawRack(70) +
      drawRack(771) +
      drawParcel(470, 690, 80) +
      drawPerson(640, 700, 1.3, 2, true),
  ),
  docksByDay: drawScene(
    ['#38A3E8', '#D6F3FF'],
    drawSun(160, 140, 60, '#FFF3C4') +
      drawCloud(480, 170) +
      drawCloud(1000, 140, 0.8) +
      drawHills('#7FD6B0', '#3BAA8C') +
      drawWarehouse(440, 640, 1.1, '#312E81') +
      drawTree(350, 640, 1.1, '#0F766E') +
      drawRoad('#2A2F5A') +
      drawTruck(60, 700, 1.15) +
      drawPerson(1090, 690, 0.6, 3, true),
  ),
  canteen: drawScene(
    ['#FFD9A8', '#FFB38A'],
    repeatShape(
      3,
      (index) =>
        `<rect x="${110 + index * 340}" y="170" width="300" height="290" rx="26" fill="#BDE8FF" stroke="#fff" stroke-width="14"/>`,
    ) +
      drawCloud(260, 300, 0.8) +
      drawCloud(950, 270, 0.7) +
      drawCeilingLamps() +
      drawGround('#B4533C') +
      drawTree(90, 680, 1.2, '#0D9488') +
      drawTree(1120, 680, 1.4, '#0D9488') +
      repeatShape(3, (index) => drawPerson(400 + index * 200, 680, 1.3, index + 5)) +
      `<rect x="280" y="540" width="640" height="160" rx="10" fill="#312E81"/><rect x="255" y="520" width="690" height="28" rx="14" fill="#F4F4FF"/>` +
      repeatShape(3, (index) => `<path d="M${480 + index * 190} 474h44l-6 46h-32z" fill="#fff"/>`),
  ),
  greenFleet: drawScene(
    ['#0E9AA7', '#D9F99D'],
    drawSun(220, 220, 80, '#FEF9C3') +
      drawCloud(560, 160, 0.9) +
      drawWindTurbine(820, 490, 1, 20) +
      drawWindTurbine(1050, 470, 0.75, 70) +
      drawHills('#4CC38A', '#15926B') +
      drawTree(90, 645, 1, '#065F46') +
      drawRoad('#12343B') +
      drawTruck(190, 690, 1.35, '#10B981') +
      drawTruck(660, 690, 1.35, '#10B981'),
  ),
  celebration: drawScene(
    ['#4F46E5', '#C76BD9'],
    drawSun(600, 560, 260, '#F9A8D4') +
      drawConfetti(46) +
      drawGround('#3B2F8F') +
      repeatShape(6, (index) => drawPerson(190 + index * 165, 690, 1.15 + (index % 2) * 0.12, index * 7 + 2)),
  ),
  picnic: drawScene(
    ['#4FB3F0', '#FFF1C9'],
    drawSun(980, 290, 70, '#FFF3C4') +
      drawHills('#8ADBA8', '#3FB27F') +
      '<ellipse cx="860" cy="575" rx="330" ry="48" fill="#7CCBF5"/><path d="M850 560v-110l70 110zM825 568h110l-20 20h-70z" fill="#fff"/>' +
      drawBunting() +
      drawTree(100, 640, 1.9, '#0F766E') +
      drawTree(1130, 700, 1.5, '#15926B') +
      repeatShape(3, (index) => drawPerson(300 + index * 140, 700, 1.05 - index * 0.14, index + 3)),
  ),
  treePlanting: drawScene(
    ['#FDBA74', '#FEF3C7'],
    drawSun(600, 400, 130, '#fff') +
      drawCloud(200, 190) +
      drawCloud(1000, 220, 0.8) +
      drawHills('#A3D977', '#4DAA63') +
      repeatShape(6, (index) =>
        drawTree(90 + index * 205, 610 + (index % 2) * 50, 0.8 + (index % 3) * 0.3, '#15803D'),
      ) +
      drawPerson(400, 715, 1.1, 0) +
      drawPerson(810, 715, 1.05, 1),
  ),
  winterRoad: drawScene(
    ['#111A4D', '#4C6FD1'],
    drawSun(980, 150, 56, '#E0E7FF') +
      `<path d="M0 520L230 220l190 230l200-290l290 330l130-150l160 180v230H0z" fill="#33479B"/>
       <path d="M230 220l74 90l-52-14l-28 36l-24-38l-36 12zM620 160l102 116l-66-16l-36 46l-32-48l-44 12z" fill="#E0E7FF"/>
       <path d="M0 590Q300 510 600 570T1200 550V750H0z" fill="#DCE3FF"/>` +
      drawStars(50) +
      drawRoad('#1B2150') +
      '<path d="M715 625L1200 540v190z" fill="#FFE5B0" opacity=".3"/>' +
      drawTruck(340, 690, 1.35, '#F97316'),
  ),
  helmet: drawObject(
    ['#0F8A80', '#134E4A'],
    `<path d="M-190 80a190 190 0 0 1 380 0z" fill="#FBBF24"/><rect x="-38" y="-135" width="76" height="150" rx="22" fill="#FDE68A"/>
     <path d="M-100-40v70M100-40v70" stroke="#F59E0B" stroke-width="16" stroke-linecap="round"/>
     <rect x="-240" y="66" width="480" height="58" rx="29" fill="#F59E0B"/>`,
  ),
  heart: drawObject(
    ['#DB4C8C', '#7A2A8C'],
    `<path d="M0 190C-330-10-170-260 0-100C170-260 330-10 0 190z" fill="#FFE4EE"/>
     <path d="M-140 0h75l35-65l55 130l35-65h80" fill="none" stroke="#DB2777" stroke-width="20" stroke-linecap="round" stroke-linejoin="round"/>`,
  ),
  chart: drawObject(
    ['#4F63E8', '#2B2A7C'],
    `<rect x="-230" y="-170" width="460" height="340" rx="32" fill="#F4F4FF"/>
     ${repeatShape(4, (index) => `<rect x="${-175 + index * 95}" y="${55 - index * 45}" width="64" height="${70 + index * 45}" rx="14" fill="${index === 3 ? '#FBBF24' : '#8F9BFF'}"/>`)}
     <path d="M-160-10L-60-60l70 10l90-75m-44-4h46v46" fill="none" stroke="#10B981" stroke-width="14" stroke-linecap="round" stroke-linejoin="round"/>`,
  ),
};
export type PostIllustrationName = keyof typeof POST_ILLUSTRATIONS;
