const INK = '#14181C';
const MUTED_INK = '#5A5F66';
const ORANGE = '#C8460F';

function drawText(x: number, y: number, size: number, text: string, attributes = `fill="${INK}"`): string {
  return `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${text}</text>`;
}

function drawPoster(title: string, subtitle: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1500" font-family="Inter, Helvetica, Arial, DejaVu Sans, sans-serif">
    <rect width="1200" height="1500" fill="#FFFFFF"/>
    <rect width="1200" height="270" fill="#0B3A52"/>
    ${drawText(70, 135, 74, title, 'fill="#FFFFFF" font-weight="700"')}
    ${drawText(70, 205, 38, subtitle, 'fill="#FFB899"')}
    ${content}
  </svg>`;
}

function drawNumberedLine(number: number, y: number, text: string): string {
  return `<circle cx="105" cy="${y}" r="36" fill="${ORANGE}"/>
    ${drawText(105, y + 14, 40, String(number), 'fill="#FFFFFF" font-weight="700" text-anchor="middle"')}
    ${drawText(170, y + 14, 40, text)}`;
}

const WIND_LEVELS = [
  { speed: 'Under 30 km/h', rule: 'Work as usual. Weigh down loose sheets.', ink: '#0B6B49', tint: '#DDF5E9' },
  { speed: '30 to 39 km/h', rule: 'No underlay rolls or large sheets.', ink: '#7F5200', tint: '#FDF0D2' },
  { speed: '40 to 59 km/h', rule: 'Stop the hoist. Cover up and come down.', ink: '#B03C0B', tint: '#FCE9DF' },
  { speed: '60 km/h and over', rule: 'Nobody on the roof or the scaffold.', ink: '#B42318', tint: '#FBD5D1' },
];

export function drawWindLimits(): string {
  const rows = WIND_LEVELS.map(({ speed, rule, ink, tint }, index) => {
    const top = 330 + index * 285;
    return `<rect x="60" y="${top}" width="1080" height="255" rx="36" fill="${tint}"/>
      <rect x="110" y="${top + 45}" width="12" height="170" rx="6" fill="${INK}"/>
      <path d="M0 -30L140 -14V14L0 30z" fill="${ink}" transform="translate(132 ${top + 78}) rotate(${60 - index * 20})"/>
      ${drawText(320, top + 115, 60, speed, `fill="${ink}" font-weight="700"`)}
      ${drawText(320, top + 180, 36, rule)}`;
  });
  return drawPoster('When to come down', 'Our wind limits for work at height', rows.join(''));
}

export function drawLadderSetup(): string {
  const rungs = Array.from({ length: 13 }, (_, index) => `M0 ${-30 - index * 52}h56`).join('');
  const labelAttributes = `fill="${ORANGE}" font-weight="700"`;
  const rules = ['One metre out for every four up', 'One metre above the eaves', 'Tied at the top, on firm ground'];
  return drawPoster(
    'Set up your ladder',
    'Three checks before the first rung',
    `<rect y="270" width="1200" height="830" fill="#DDF1FB"/>
    <rect x="660" y="520" width="540" height="530" fill="#EADFCF"/>
    <path d="M630 520L900 320H1200V520z" fill="#B5532A"/>
    <path d="M900 640h150v190H900zM975 640v190M900 735h150" fill="#9CC3E0" stroke="#FFFFFF" stroke-width="12"/>
    <rect y="1050" width="1200" height="50" fill="${MUTED_INK}"/>
    <path d="M0 0V-700M56 0V-700${rungs}" transform="translate(440 1040) rotate(14)" stroke="${INK}" stroke-width="12" stroke-linecap="round"/>
    <path d="M690 530V1040M510 1020H650M520 370V510" stroke="${ORANGE}" stroke-width="8" stroke-dasharray="18 12"/>
    ${drawText(715, 810, 64, '4', labelAttributes)}${drawText(565, 995, 64, '1', labelAttributes)}
    ${drawText(365, 460, 56, '1 m', labelAttributes)}
    ${rules.map((rule, index) => drawNumberedLine(index + 1, 1190 + index * 110, rule)).join('')}`,
  );
}

export function drawTarpLayout(): string {
  const battens = [0, 1, 2, 3].map((index) => `M${400 + index * 135} 450L${350 + index * 168} 900`).join('');
  const rules = [
    'Start over the ridge, never below it',
    'Reach one metre past the opening',
    'Screw a batten along every edge',
  ];
  return drawPoster(
    'Cover an open roof',
    'A tarp that lasts the night',
    `<rect y="270" width="1200" height="830" fill="#C9D6DF"/>
    <rect x="170" y="940" width="860" height="160" fill="#EADFCF"/>
    <path d="M250 440H950L1100 960H100z" fill="#B5532A"/>
    <path d="M390 425H815L870 910H335z" fill="#0B5F85"/>
    <path d="M500 590H705L720 770H485z" fill="none" stroke="#FFFFFF" stroke-width="6" stroke-dasharray="20 14"/>
    <path d="${battens}M345 900H860M395 445H810" stroke="#F0DCB4" stroke-width="16" stroke-linecap="round"/>
    ${rules.map((rule, index) => drawNumberedLine(index + 1, 1190 + index * 110, rule)).join('')}`,
  );
}
