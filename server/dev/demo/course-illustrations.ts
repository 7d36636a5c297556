import { drawObject, drawScene } from './illustration.ts';

function drawLiftingFigure(body: string, badge: string, x: number): string {
  return `<g transform="translate(${x} 0)">
    <rect x="0" y="70" width="500" height="610" rx="48" fill="#fff" opacity=".1"/>
    <rect x="60" y="606" width="380" height="10" rx="5" fill="#fff" opacity=".35"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${body}</g>
    <g transform="translate(420 150)" stroke="#fff" stroke-width="12" stroke-linecap="round" stroke-linejoin="round">
      ${badge}</g></g>`;
}

function drawBox(x: number, y: number): string {
  return `<rect x="${x}" y="${y}" width="130" height="110" rx="10" fill="#FDBA74"/>
    <rect x="${x + 52}" y="${y}" width="26" height="44" fill="#C2743A"/>`;
}

const RACK_POSITIONS = [250, 420, 590, 760];

export const COURSE_ILLUSTRATIONS = {
  helmet: drawObject(
    ['#0F766E', '#134E4A'],
    `<path d="M-190 70a190 190 0 0 1 380 0z" fill="#FBBF24"/>
     <rect x="-38" y="-150" width="76" height="170" rx="26" fill="#FDE68A"/>
     <rect x="-232" y="62" width="464" height="58" rx="29" fill="#F59E0B"/>`,
  ),
  shield: drawObject(
    ['#4338CA', '#1E1B4B'],
    `<path d="M0-210l170 62v138c0 112-74 182-170 224-96-42-170-112-170-224v-138z" fill="#A5B0FF"/>
     <path d="M-76-4l56 58 102-118" fill="none" stroke="#312E81" stroke-width="36" stroke-linecap="round"
       stroke-linejoin="round"/>`,
  ),
  speechBubbles: drawObject(
    ['#BE185D', '#581C87'],
    `<path d="M-160-160h210a60 60 0 0 1 60 60v90a60 60 0 0 1-60 60h-130l-80 66v-66a60 60 0 0 1-60-60v-90a60 60 0 0 1 60-60z"
       fill="#FBCFE8"/>
     <path d="M20-20h150a50 50 0 0 1 50 50v60a50 50 0 0 1-40 49v55l-70-54h-90a50 50 0 0 1-50-50v-60a50 50 0 0 1 50-50z"
       fill="#fff"/>
     <g fill="#BE185D"><circle cx="45" cy="60" r="14"/><circle cx="95" cy="60" r="14"/><circle cx="145" cy="60" r="14"/></g>`,
  ),
  compass: drawObject(
    ['#0369A1', '#1E1B4B'],
    `<circle r="200" fill="#E0F2FE"/><circle r="164" fill="#0C4A6E"/>
     <g transform="rotate(40)"><path d="M0-136l46 136h-92z" fill="#FCD34D"/><path d="M0 136l46-136h-92z" fill="#fff"/></g>
     <circle r="18" fill="#0C4A6E"/>`,
  ),
  extinguisher: drawObject(
    ['#C2410C', '#7C2D12'],
    `<path d="M-20-160c-110 0-140 70-140 190" fill="none" stroke="#1C1917" stroke-width="22" stroke-linecap="round"/>
     <path d="M-176 20h32l18 90h-68z" fill="#1C1917"/><rect x="-24" y="-190" width="60" height="90" rx="12" fill="#E7E5E4"/>
     <path d="M10-180l130-34M20-160l116 14" stroke="#E7E5E4" stroke-width="22" stroke-linecap="round"/>
     <path d="M-84-30a90 90 0 0 1 180 0v220a24 24 0 0 1-24 24h-132a24 24 0 0 1-24-24z" fill="#F87171"/>
     <rect x="-84" y="10" width="180" height="120" fill="#FFF7ED"/>
     <path d="M6 26c34 34 34 50 34 58a34 34 0 0 1-68 0c0-16 12-24 16-34 8 6 16-6 18-24z" fill="#EA580C"/>`,
  ),
  battery: drawObject(
    ['#15803D', '#064E3B'],
    `<rect x="-210" y="-115" width="390" height="230" rx="44" fill="#DCFCE7"/>
     <rect x="190" y="-45" width="34" height="90" rx="14" fill="#DCFCE7"/>
     <rect x="-184" y="-89" width="270" height="178" rx="24" fill="#4ADE80"/>
     <path d="M-10-72l-84 86h58l-22 60 86-88h-58z" fill="#14532D"/>`,
  ),
  headset: drawObject(
    ['#7C3AED', '#312E81'],
    `<path d="M-150 30v-40a150 150 0 0 1 300 0v110c0 60-50 80-120 80" fill="none" stroke="#DDD6FE" stroke-width="28"/>
     <rect x="-196" y="-20" width="88" height="140" rx="40" fill="#fff"/>
     <rect x="108" y="-20" width="88" height="140" rx="40" fill="#fff"/>
     <rect x="-40" y="154" width="96" height="52" rx="26" fill="#FCD34D"/>`,
  ),
  liftingPosture: drawScene(
    ['#0F766E', '#134E4A'],
    drawLiftingFigure(
      `<path d="M150 586l4-196" stroke="#1E293B" stroke-width="42"/>
       <path d="M156 380q50-86 140-14" stroke="#FBBF24" stroke-width="66"/>
       <circle cx="362" cy="392" r="38" fill="#FED7AA"/>${drawBox(250, 496)}
       <path d="M290 384l14 116" stroke="#FED7AA" stroke-width="26"/>`,
      '<circle r="46" fill="#EF4444" stroke="none"/><path d="M-16-16l32 32M16-16l-32 32"/>',
      70,
    ) +
      drawLiftingFigure(
        `<path d="M176 586l66-86-112-22" stroke="#1E293B" stroke-width="42"/>
         <path d="M138 458l54-136" stroke="#FBBF24" stroke-width="66"/>
         <circle cx="222" cy="246" r="38" fill="#FED7AA"/>${drawBox(232, 366)}
         <path d="M194 334l20 86 76 46" stroke="#FED7AA" stroke-width="26"/>`,
        '<circle r="46" fill="#22C55E" stroke="none"/><path d="M-20 2l14 14 26-30" fill="none"/>',
        630,
      ),
  ),
  evacuationMap: drawScene(
    ['#312E81', '#1E1B4B'],
    `<rect x="150" y="110" width="780" height="530" rx="24" fill="#EEF2FF" stroke="#A5B0FF" stroke-width="14"/>
     ${RACK_POSITIONS.map(
       (x) => `<rect x="${x}" y="170" width="80" height="150" rx="12" fill="#C7D2FE"/>
         <rect x="${x}" y="430" width="80" height="150" rx="12" fill="#C7D2FE"/>`,
     ).join('')}
     <rect x="916" y="325" width="28" height="100" rx="8" fill="#22C55E"/>
     <rect x="495" y="626" width="100" height="28" rx="8" fill="#22C55E"/>
     <path d="M215 375h770M545 375v320h520v-240" fill="none" stroke="#22C55E" stroke-width="14" stroke-dasharray="4 28"
       stroke-linecap="round"/>
     <circle cx="215" cy="375" r="24" fill="#5865F2"/><circle cx="1065" cy="375" r="66" fill="#22C55E"/>
     <g fill="#fff"><circle cx="1045" cy="358" r="14"/><circle cx="1085" cy="358" r="14"/>
       <path d="M1022 404a23 26 0 0 1 46 0zM1062 404a23 26 0 0 1 46 0z"/></g>
     <g fill="#EF4444"><circle cx="195" cy="155" r="16"/><circle cx="885" cy="155" r="16"/>
       <circle cx="195" cy="595" r="16"/><circle cx="885" cy="595" r="16"/></g>`,
  ),
};
