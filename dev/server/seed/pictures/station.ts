import { HORIZON_Y, repeatShape } from './scenery.ts';

function drawGate(x: number, windowFill: string) {
  const panels = repeatShape(
    5,
    (index) => `<path d="M0 ${(index + 1) * 40}h230" stroke="#8d0d0d" stroke-width="2"/>`,
  );
  const windows = repeatShape(
    4,
    (index) =>
      `<rect x="${16 + index * 52}" y="50" width="42" height="56" rx="5" fill="${windowFill}"/>`,
  );
  return `<g transform="translate(${x} -230)"><rect x="-12" y="-12" width="254" height="242" fill="#59616a"/>
    <rect width="230" height="230" fill="url(#paint)"/>${panels}${windows}</g>`;
}

/** A two-bay station with a hose tower, a siren and a flag, centred on the horizon. */
export function drawStation({ isLit }: { isLit: boolean }) {
  const windowFill = isLit ? '#ffd98a' : 'url(#glass)';
  const [wall, towerWall, roof] = isLit
    ? ['#a9a3a6', '#8f8a92', '#552a2c']
    : ['#f7f0e2', '#e8dcc5', '#a5442f'];
  const towerWindows = repeatShape(
    3,
    (index) =>
      `<rect x="728" y="${-440 + index * 96}" width="44" height="60" rx="4" fill="${windowFill}"/>`,
  );
  return `<g transform="translate(380 ${HORIZON_Y + 20})">
    <path d="M750-560v-44" stroke="#59616a" stroke-width="8"/><path d="M718-596a32 22 0 0 1 64 0z" fill="#8e979f"/>
    <rect x="670" y="-480" width="160" height="480" fill="${towerWall}"/><path d="M650-478l100-92 100 92z" fill="${roof}"/>
    ${towerWindows}<rect x="716" y="-130" width="68" height="130" fill="#6b3d2a"/>
    <rect y="-340" width="670" height="340" fill="${wall}"/><path d="M-36-336l96-122h610v122z" fill="${roof}"/>
    <rect y="-336" width="670" height="12" opacity=".14"/><rect y="-30" width="670" height="30" opacity=".2"/>
    <text x="335" y="-270" font-size="33" fill="#b01c12">OCHOTNICZA STRAŻ POŻARNA</text>
    <path d="M50 0l-150 290M335 0v290M620 0l150 290" stroke="#f4d35e" stroke-width="7" opacity=".55"/>
    ${drawGate(70, windowFill)}${drawGate(370, windowFill)}
    <path d="M-170 0v-420" stroke="#dfe3e6" stroke-width="7"/>
    <path d="M-166-416q30-14 60 0t60 0v36q-30 14-60 0t-60 0z" fill="white"/>
    <path d="M-166-380q30-14 60 0t60 0v36q-30 14-60 0t-60 0z" fill="#dc143c"/></g>`;
}
