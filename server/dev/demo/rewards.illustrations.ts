import { drawObject, drawScene } from './illustration.ts';

/** The company's mark, an open ring with a dot, centred on (x, y). */
function drawMark(x: number, y: number, scale: number, color: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M28-28A40 40 0 1 0 28 28" fill="none" stroke="${color}" stroke-width="17" stroke-linecap="round"/>
    <circle cx="38" r="12" fill="#FCD34D"/></g>`;
}

export const REWARD_ILLUSTRATIONS = {
  coffee: drawObject(
    ['#F472B6', '#9D174D'],
    `<path d="M-125-130h250l-32 320a30 30 0 0 1-30 26H-63a30 30 0 0 1-30-26z" fill="#FFF7ED"/>
     <path d="M-116-40h232l-15 150h-202z" fill="#92400E"/>
     <rect x="-150" y="-170" width="300" height="48" rx="20" fill="#3B1D0F"/>
     <path d="M-112-168l14-40q4-12 18-12H80q14 0 18 12l14 40z" fill="#57301A"/>
     <g transform="translate(0 35) rotate(30)"><ellipse rx="32" ry="46" fill="#FDE68A"/>
       <path d="M0-44q-18 22 0 44t0 44" fill="none" stroke="#92400E" stroke-width="8"/></g>`,
  ),
  notebook: drawObject(
    ['#38BDF8', '#1D4ED8'],
    `<g transform="rotate(-8) translate(-30 0)">
       <rect x="-135" y="-190" width="290" height="390" rx="22" fill="#E0E7FF"/>
       <rect x="-150" y="-200" width="290" height="385" rx="22" fill="#1E1B4B"/>
       <rect x="-122" y="-200" width="6" height="385" fill="#312E81"/>
       <rect x="84" y="-200" width="20" height="385" fill="#FCD34D"/>${drawMark(-16, -30, 1.2, '#fff')}</g>
     <g transform="translate(185 10) rotate(10)"><rect x="-15" y="-170" width="30" height="290" rx="12" fill="#fff"/>
       <path d="M-15 112h30L0 170z" fill="#FCD34D"/><rect x="-15" y="-110" width="30" height="14" fill="#1E1B4B"/></g>`,
  ),
  mug: drawObject(
    ['#FB923C', '#C2410C'],
    `<path d="M100-40h30a80 80 0 0 1 0 160h-30" fill="none" stroke="#FFEDD5" stroke-width="38"/>
     <path d="M-165-95h275v235a65 65 0 0 1-65 65h-145a65 65 0 0 1-65-65z" fill="#FFF7ED"/>
     <ellipse cx="-27.5" cy="-95" rx="137.5" ry="24" fill="#FED7AA"/>
     <ellipse cx="-27.5" cy="-91" rx="116" ry="15" fill="#7C2D12"/>${drawMark(-30, 60, 1.3, '#5865F2')}
     <path d="M-85-145q-24-22 0-44t0-44M-25-145q-24-22 0-44t0-44M35-145q-24-22 0-44t0-44" fill="none"
       stroke="#FFEDD5" stroke-width="14" stroke-linecap="round" opacity=".85"/>`,
  ),
  bottle: drawObject(
    ['#2DD4BF', '#0F766E'],
    `<g transform="rotate(14)"><path d="M-30-200v-8a30 30 0 0 1 60 0v8" fill="none" stroke="#042F2E" stroke-width="14"/>
       <rect x="-52" y="-205" width="104" height="62" rx="16" fill="#042F2E"/>
       <path d="M-44-145h88q0 22 22 40 26 22 26 62v230a40 40 0 0 1-40 40H-52a40 40 0 0 1-40-40V-43q0-40 26-62 22-18 22-40z"
         fill="#F0FDFA"/><rect x="-92" y="150" width="184" height="20" fill="#99F6E4"/>
       ${drawMark(-4, 40, 1.1, '#5865F2')}</g>`,
  ),
  cinema: drawObject(
    ['#F87171', '#7F1D1D'],
    `<g fill="#FEF3C7"><circle cx="-95" cy="-95" r="52"/><circle cx="95" cy="-95" r="52"/>
       <circle cx="-45" cy="-150" r="56"/><circle cx="45" cy="-160" r="54"/></g>
     <g fill="#FCD34D"><circle cx="-30" cy="-88" r="48"/><circle cx="42" cy="-98" r="42"/><circle cy="-190" r="30"/></g>
     <path d="M-150-70h300l-45 285h-210z" fill="#fff"/>
     <path d="M-150-70h60l27 285h-42zM-30-70h60l-9 285h-42zM90-70h60l-45 285H63z" fill="#DC2626"/>
     <circle cy="65" r="62" fill="#1E1B4B"/><path d="M-18 35l52 30-52 30z" fill="#FCD34D"/>`,
  ),
  shirt: drawObject(
    ['#34D399', '#047857'],
    `<path d="M-75-185q75 62 150 0l165 85-58 112-62-30v215h-240V-18l-62 30-58-112z" fill="#14163A"/>
     <path d="M-75-185q75 96 150 0" fill="none" stroke="#3730A3" stroke-width="14" stroke-linecap="round"/>
     ${drawMark(55, -55, 0.65, '#A5B0FF')}`,
  ),
  dayOff: drawScene(
    ['#38BDF8', '#E0F2FE'],
    `<circle cx="860" cy="190" r="130" fill="#FEF9C3" opacity=".35"/><circle cx="860" cy="190" r="90" fill="#FEF9C3"/>
     <rect y="420" width="1200" height="160" fill="#0284C7"/>
     <path d="M180 465h130M820 455h170M930 495h110" stroke="#7DD3FC" stroke-width="9" stroke-linecap="round"/>
     <path d="M0 570q600-90 1200 0v180H0z" fill="#FDE68A"/><ellipse cx="600" cy="660" rx="230" ry="26" fill="#FCD34D"/>
     <g transform="translate(500 330) rotate(-10)"><rect x="-7" width="14" height="330" rx="7" fill="#78350F"/>
       <path d="M-220 0a220 175 0 0 1 440 0z" fill="#F43F5E"/><path d="M-75 0q0-120 75-175Q75-120 75 0z" fill="#FFF1F2"/></g>
     <path d="M620 620h140l70-110M650 620l-16 40M750 620l22 40" fill="none" stroke="#4338CA" stroke-width="20"
       stroke-linecap="round" stroke-linejoin="round"/>`,
  ),
  backpack: drawObject(
    ['#FBBF24', '#B45309'],
    `<path d="M-48-165v-18a48 42 0 0 1 96 0v18" fill="none" stroke="#1E1B4B" stroke-width="18"/>
     <rect x="-185" y="40" width="370" height="140" rx="34" fill="#1E1B4B"/>
     <path d="M-150-50a120 120 0 0 1 120-120h60A120 120 0 0 1 150-50v215a45 45 0 0 1-45 45h-210a45 45 0 0 1-45-45z"
       fill="#3730A3"/><rect x="-105" y="40" width="210" height="130" rx="26" fill="#5865F2"/>
     <path d="M-105 82h210M62 82v32" stroke="#FCD34D" stroke-width="10"/>${drawMark(-3, -60, 0.95, '#fff')}`,
  ),
  headphones: drawObject(
    ['#8B5CF6', '#3B1FA3'],
    `<path d="M-170 50v-60a170 175 0 0 1 340 0v60" fill="none" stroke="#14163A" stroke-width="40"/>
     <rect x="-215" y="30" width="70" height="140" rx="34" fill="#C7D2FE"/>
     <rect x="145" y="30" width="70" height="140" rx="34" fill="#C7D2FE"/>
     <rect x="-178" y="5" width="88" height="190" rx="42" fill="#F5F3FF"/>
     <rect x="90" y="5" width="88" height="190" rx="42" fill="#F5F3FF"/>
     <path d="M-44 80v40M-15 50v100M15 66v68M44 86v28" stroke="#FCD34D" stroke-width="14" stroke-linecap="round"/>`,
  ),
  beanie: drawObject(
    ['#818CF8', '#1E3A8A'],
    `<circle cy="-170" r="52" fill="#FFF7ED"/><path d="M-170 90C-170-60-100-135 0-135S170-60 170 90z" fill="#F43F5E"/>
     <path d="M-90 80q0-130 50-195M90 80q0-130-50-195M0 80v-200" fill="none" stroke="#BE123C" stroke-width="10"/>
     <rect x="-195" y="70" width="390" height="115" rx="36" fill="#FFF7ED"/>${drawMark(0, 128, 0.7, '#5865F2')}`,
  ),
};
