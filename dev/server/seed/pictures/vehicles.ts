import { repeatShape } from './scenery.ts';

// Vehicles face right. The origin is on the ground under the rear bumper.

function drawWheel(x: number, radius: number) {
  const bolts = repeatShape(
    8,
    (index) => `<circle cy="-30" r="4" transform="rotate(${index * 45})" fill="#5c646b"/>`,
  );
  return `<g transform="translate(${x} ${-radius}) scale(${radius / 100})">
    <path d="M-120 10a120 120 0 1 1 240 0z" fill="#14171a"/>
    <circle r="100" fill="#24282c"/><circle r="78" fill="none" stroke="#30353a" stroke-width="5"/>
    <circle r="56" fill="url(#metal)"/><circle r="42" fill="#aab1b8"/>${bolts}<circle r="17" fill="#3a4046"/></g>`;
}

function drawShutter(x: number, y: number, width: number, height: number) {
  const slats = repeatShape(
    Math.floor(height / 14),
    (index) => `<path d="M0 ${index * 14 + 10}h${width}" stroke="#98a1a9" stroke-width="1.5"/>`,
  );
  return `<g transform="translate(${x} ${y})"><rect width="${width}" height="${height}" rx="6" fill="url(#metal)"/>
    ${slats}<rect x="16" y="${height - 22}" width="${width - 32}" height="7" rx="3" fill="#4a5156"/></g>`;
}

function drawBeacon(x: number, y: number, width: number) {
  return `<ellipse cx="${x + width / 2}" cy="${y + 8}" rx="${width}" ry="34" fill="#3d9bff" opacity=".75" filter="url(#blur)"/>
    <rect x="${x}" y="${y}" width="${width}" height="22" rx="9" fill="#1473f0"/>
    <rect x="${x + 10}" y="${y + 5}" width="${width - 20}" height="6" rx="3" fill="#cfe7ff"/>`;
}

function drawShadow(length: number) {
  return `<ellipse cx="${length / 2}" rx="${length / 1.85}" ry="22" opacity=".6" filter="url(#blur)"/>`;
}

/** 1000 units long and 460 high. */
export function drawFireEngine(callsign: string) {
  const rungs = repeatShape(14, (index) => `<path d="M${60 + index * 38} -452v26"/>`);
  return `${drawShadow(1000)}
    <rect x="20" y="-130" width="950" height="62" fill="#1c2023"/>
    <g stroke="#d5dade" stroke-width="7" stroke-linecap="round"><path d="M40-452h540M40-426h540"/>${rungs}</g>
    <path d="M110-424v18M500-424v18" stroke="#30353a" stroke-width="12"/>
    <rect y="-410" width="590" height="322" rx="16" fill="url(#paint)"/>
    ${drawShutter(22, -366, 140, 226)}${drawShutter(176, -366, 210, 160)}${drawShutter(400, -366, 168, 226)}
    <path d="M14-388h562" stroke="white" stroke-width="7"/><path d="M0-118h590" stroke="#ffe14d" stroke-width="14"/>
    ${drawBeacon(850, -420, 90)}
    <path d="M600-385q0-15 15-15h315q36 0 43 34l22 126v152H600z" fill="url(#paint)"/>
    <g fill="url(#glass)"><rect x="628" y="-366" width="130" height="104" rx="10"/>
      <path d="M800-366h132q12 0 14 12l19 112-165-20z"/></g>
    <path d="M850-366h36l-46 109-36-4zM680-366h24l-44 104h-24z" fill="white" opacity=".16"/>
    <path d="M780-380v270M614-380v270" stroke="#8d0d0d" stroke-width="3"/>
    <path d="M600-236h395v42H600z" fill="white"/>
    <g font-size="29" fill="#b01c12"><text x="697" y="-204">STRAŻ</text><text x="884" y="-204">${callsign}</text></g>
    <path d="M632-250h30M798-250h30" stroke="#1c2023" stroke-width="7" stroke-linecap="round"/>
    <rect x="968" y="-345" width="20" height="66" rx="7" fill="#1c2023"/>
    <rect x="930" y="-146" width="80" height="70" rx="12" fill="#f1f3f5"/><rect x="982" y="-132" width="28" height="22" rx="5" fill="#ffd257"/>
    <path d="M626-84h100M626-112h100" stroke="#c6ccd1" stroke-width="9"/>
    ${drawWheel(280, 80)}${drawWheel(836, 80)}`;
}

/** 800 units long and 350 high. */
export function drawRescueVan(callsign: string) {
  return `${drawShadow(800)}${drawBeacon(470, -352, 80)}
    <path d="M0-305q0-27 27-27h525q36 0 58 28l84 104 72 24q30 10 32 42v78H0z" fill="url(#paint)"/>
    ${drawShutter(28, -300, 220, 132)}
    <g fill="url(#glass)"><rect x="286" y="-298" width="166" height="92" rx="10"/>
      <path d="M486-298h66q20 0 32 16l68 88-166-12z"/></g>
    <path d="M360-298h30l-44 92h-30z" fill="white" opacity=".16"/>
    <path d="M468-316v246M268-316v246" stroke="#8d0d0d" stroke-width="3"/>
    <path d="M0-160h700l-22 38H0z" fill="white"/>
    <g font-size="28" fill="#b01c12"><text x="368" y="-131">STRAŻ</text><text x="548" y="-131">${callsign}</text></g>
    <path d="M420-184h30M486-184h30" stroke="#1c2023" stroke-width="7" stroke-linecap="round"/>
    <rect x="630" y="-232" width="24" height="42" rx="8" fill="#1c2023"/>
    <path d="M734-176l42 12q16 6 19 26l-50-10z" fill="#fff3c4"/><rect y="-230" width="12" height="60" fill="#7d0b0b"/>
    <rect x="-8" y="-86" width="816" height="36" rx="12" fill="#2b3034"/>
    ${drawWheel(160, 58)}${drawWheel(668, 58)}`;
}
