const STEEL = '#8794A1';
const DARK = '#2F3A45';
const ORANGE = '#E2641F';
const YELLOW = '#F2B827';

function drawSeries(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawBox(x: number, y: number, width: number, height: number, color: string, radius = 2): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

function drawWheel(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${DARK}"/><circle cx="${x}" cy="${y}" r="${radius / 2.4}" fill="#D5DBE1"/>`;
}

// Each drawing fits a square of 100 units, with the ground at y = 86.
const DRAWINGS = {
  ladder: {
    background: '#DCE9F2',
    shapes:
      drawSeries(7, (index) => drawLine(`M${39.5 + index * 1.7} ${78 - index * 9}h17`, STEEL, 2.2)) +
      drawLine('M38 85 51 17q3-6 10-1M55 85 68 17q3-6 10-1', DARK, 3) +
      drawLine('M38 85l.8-4M55 85l.8-4', ORANGE, 4.4),
  },
  scaffold: {
    background: '#E6EBDD',
    shapes:
      drawLine('M30 78 70 56 30 36M30 56h40M30 78h40M30 17h40M30 26h40', STEEL, 1.8) +
      drawLine('M30 14v66M70 14v66', DARK, 3) +
      drawBox(26, 33, 48, 5, YELLOW, 1) +
      drawWheel(30, 82, 4) +
      drawWheel(70, 82, 4),
  },
  hoist: {
    background: '#F5E8D5',
    shapes:
      drawSeries(8, (index) => drawLine(`M${30 + index * 5} ${77 - index * 8}l7 4`, STEEL, 1.6)) +
      drawLine('M26 83 68 16h10M35 85 74 22', DARK, 2.6) +
      drawSeries(3, (index) => drawBox(30, 43 - index * 5, 17, 4, '#B5532A', 1.5)) +
      drawLine('M27 49h24l4-9', YELLOW, 3) +
      drawBox(40, 71, 20, 14, ORANGE, 3) +
      drawWheel(50, 78, 4.5),
  },
  harness: {
    background: '#E3E4F0',
    shapes:
      drawLine('M42 60V26q8-14 16 0v34', DARK, 4) +
      drawLine('M37 60V26q0-10 7-10M63 60V26q0-10-7-10', ORANGE, 5) +
      drawLine('M37 60q-12 20 2 21t9-21M63 60q12 20-2 21t-9-21', ORANGE, 4.4) +
      drawLine('M37 37h26', DARK, 3) +
      drawBox(29, 55, 42, 8, DARK, 4) +
      drawBox(45, 53.5, 10, 11, YELLOW) +
      drawBox(46.5, 34, 7, 6, YELLOW, 1.5),
  },
  guardrail: {
    background: '#DFEEE8',
    shapes:
      drawLine('M22 82V36M50 82V36M78 82V36', DARK, 3) +
      drawLine('M15 41h70M15 57h70', YELLOW, 4.4) +
      drawBox(14, 70, 72, 7, ORANGE, 1) +
      drawSeries(3, (index) => drawBox(15 + index * 28, 81, 14, 5, STEEL)),
  },
  truck: {
    background: '#D9E6EE',
    shapes:
      drawSeries(3, (index) => drawBox(17 + index * 13, 47, 11, 14, '#B5532A', 1)) +
      drawBox(12, 59, 47, 13, STEEL, 1) +
      `<path d="M60 76V42h15l12 17v17z" fill="${ORANGE}"/><path d="M65 47h8l8 12H65z" fill="#EAF4FA"/>` +
      drawBox(11, 72, 78, 5, DARK) +
      drawWheel(28, 78, 8) +
      drawWheel(73, 78, 8),
  },
  welder: {
    background: '#F3E3DD',
    shapes:
      drawLine('M20 52q-10 18 6 26t34 5', DARK, 2) +
      drawBox(18, 44, 28, 14, DARK, 6) +
      drawBox(40, 39, 22, 24, ORANGE, 5) +
      `<path d="M62 44h12l13 4v6l-13 4H62z" fill="${STEEL}"/>` +
      drawSeries(3, (index) => drawLine(`M${46 + index * 5} 45v12`, DARK, 1.4)),
  },
  nailer: {
    background: '#EFEBD8',
    shapes:
      drawLine('M76 40q14 6 8 24t-2 20', ORANGE, 2) +
      drawBox(40, 34, 37, 11, DARK, 5) +
      drawLine('M33 58v18M35 66h20M63 44v14', STEEL, 5) +
      drawBox(22, 24, 22, 36, YELLOW, 6) +
      drawBox(21, 21, 24, 8, DARK, 3) +
      drawWheel(61, 67, 13),
  },
};

type EquipmentDrawing = keyof typeof DRAWINGS;

/** Returns the SVG of an item, centred so that a square or a wide crop shows all of it. */
export function drawEquipment(name: EquipmentDrawing): string {
  const { background, shapes } = DRAWINGS[name];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" viewBox="-30 0 160 100">
    <rect x="-30" width="160" height="100" fill="${background}"/>
    <rect x="-30" y="86" width="160" height="14" fill="#000" opacity=".07"/>${shapes}
  </svg>`;
}
