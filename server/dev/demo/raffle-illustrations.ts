import { drawObject } from './illustration.ts';

export const BIKE_SVG = drawObject(
  ['#0E7490', '#172554'],
  `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <g stroke="#E0F2FE" stroke-width="18"><circle cx="-180" cy="75" r="112"/><circle cx="180" cy="75" r="112"/></g>
    <path d="M-180 75-85-90H125L-20 75ZM-20 75-100-130M180 75 108-140" stroke="#FBBF24" stroke-width="19"/>
    <path d="M-135-135h75M80-145h62q30 0 30 28" stroke="#F8FAFC" stroke-width="20"/>
    <circle cx="-20" cy="75" r="24" fill="#172554" stroke="#FDE68A" stroke-width="11"/>
  </g>`,
);

export const HEADPHONES_SVG = drawObject(
  ['#7C5CE6', '#4331A8'],
  `<path d="M-160 50V-20a160 160 0 0 1 320 0V50" fill="none" stroke="#1B1745" stroke-width="38"/>
  <path d="M-92-151a160 160 0 0 1 184 0" fill="none" stroke="#312A7A" stroke-width="52" stroke-linecap="round"/>
  <g fill="#F1F0FF"><rect x="-212" y="15" width="96" height="165" rx="46"/><rect x="116" y="15" width="96" height="165" rx="46"/></g>
  <g fill="#C4B5FD"><rect x="-140" y="2" width="46" height="190" rx="23"/><rect x="94" y="2" width="46" height="190" rx="23"/></g>
  <path d="M-44 78v40M0 52v92M44 72v52" stroke="#FCD34D" stroke-width="16" stroke-linecap="round"/>`,
);

export const COFFEE_MACHINE_SVG = drawObject(
  ['#EA7A2B', '#9A3412'],
  `<rect x="-135" y="-120" width="270" height="290" fill="#3B1D12"/>
  <rect x="-170" y="-195" width="340" height="120" rx="30" fill="#FFF7ED"/>
  <rect x="-170" y="150" width="340" height="46" rx="20" fill="#FFF7ED"/>
  <circle cy="-135" r="32" fill="#FDBA74"/><path d="M0-135l16-16" stroke="#3B1D12" stroke-width="8" stroke-linecap="round"/>
  <circle cx="-100" cy="-135" r="14" fill="#22C55E"/><circle cx="100" cy="-135" r="14" fill="#9A3412"/>
  <path d="M-50-75H50l-12 48h-76Z" fill="#D6D3D1"/><path d="M0-20V55" stroke="#D97706" stroke-width="11"/>
  <circle cx="62" cy="92" r="25" fill="none" stroke="#FCD34D" stroke-width="14"/>
  <path d="M-58 52H58v50a48 48 0 0 1-48 48h-20a48 48 0 0 1-48-48Z" fill="#FCD34D"/>`,
);

export const TICKETS_SVG = drawObject(
  ['#DB2777', '#701A75'],
  [
    { transform: 'translate(-10 -45) rotate(-16)', color: '#FBCFE8' },
    { transform: 'translate(10 50) rotate(6)', color: '#FCD34D' },
  ]
    .map(
      ({ transform, color }) => `<g transform="${transform}">
        <path d="M-190-100H190q20 0 20 20v50a30 30 0 0 0 0 60v50q0 20-20 20H-190q-20 0-20-20V30a30 30 0 0 0 0-60v-50q0-20 20-20Z" fill="${color}"/>
        <path d="M110-80V80" stroke="#831843" stroke-width="8" stroke-dasharray="12 18" stroke-linecap="round"/>
        <path d="m-35-58 17 38 41 4-31 28 9 41-36-21-36 21 9-41-31-28 41-4Z" fill="#831843"/></g>`,
    )
    .join(''),
);

export const TENT_SVG = drawObject(
  ['#15A06B', '#064E3B'],
  `<circle cx="150" cy="-135" r="44" fill="#FEF3C7"/>
  <path d="m-215-70 62 120h-32l52 110h-164l52-110h-32Z" fill="#043B2C"/>
  <path d="M10-150 230 165H-210Z" fill="#FB923C"/><path d="M10-150 230 165H10Z" fill="#EA6A12"/>
  <path d="M10-20 85 165H-65Z" fill="#431407"/>
  <path d="M-290 168H290M-16-187 10-150 36-187" fill="none" stroke="#ECFDF5" stroke-width="13" stroke-linecap="round"/>`,
);
