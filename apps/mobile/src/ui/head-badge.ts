// The app's mark, drawn around (0, 0). Sign in shows it, and the icons are rendered from it.

export const ring = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

export const spokes = (x: number, y: number, radius: number) =>
  Array.from({ length: 14 }, (_, spoke) => {
    const angle = (spoke * Math.PI) / 7;
    return `M${x} ${y}l${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  }).join('');

const wheels = ring(-44, 18, 27) + ring(44, 18, 27);
const frame = 'M-44 18L-7 21L-19-18ZM-19-18H28M-7 21L31-10M24-33L35 3Q38 13 44 18M-19-18l-3-10';
const saddleAndBars = 'M-31-29h17M24-33h6q5-6-3-7H16';

/** All that can be made out at the size of an icon. */
export const bicycle = wheels + frame + saddleAndBars;

export const spanner =
  'M-17-72H17M-17-72a7 7 0 0 0-12-5M-17-72a7 7 0 0 1-12 5M17-72a7 7 0 0 1 12-5M17-72a7 7 0 0 0 12 5';
const chainAndPedals = `${ring(-7, 21, 6)}M-7 21l5 11m-4 0h8M-44 15l37 0M-44 21l37 6`;
const mudguards = 'M-75 12A32 32 0 0 1-23-6M22-5A32 32 0 0 1 66-5';
const road = 'M-46 62h92M-28 72h56M-12 82h24';

export const badge = {
  rx: 94,
  ry: 118,
  lines: [
    { d: bicycle + spanner, width: 3.2 },
    { d: ring(0, 0, 87, 111) + chainAndPedals + mudguards + road, width: 1.4 },
    { d: spokes(-44, 18, 26) + spokes(44, 18, 26), width: 0.6 },
  ],
};
