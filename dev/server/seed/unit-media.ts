import { createRequire } from 'node:module';
import type { App } from '../../../server/src/app.ts';
import { addPhoto } from '../../../server/src/modules/brigade-details/photos.ts';
import { storeMedia } from '../../../server/src/modules/media/media.ts';
import type { ActiveMembership } from '../../../server/src/modules/memberships/active-membership.ts';
import { createVehicle } from '../../../server/src/modules/vehicles/vehicles.ts';
import { drawScene } from './pictures/scenery.ts';
import { drawStation } from './pictures/station.ts';
import { drawFireEngine, drawRescueVan } from './pictures/vehicles.ts';

// The server's copy of sharp, so that the process loads libvips once.
const requireServerPackage = createRequire(new URL('../../../server/', import.meta.url));
const sharp: (svg: Buffer) => { toBuffer(): Promise<Buffer> } = requireServerPackage('sharp');

const ENGINE = {
  name: 'GBA 2,5/16',
  callsign: '439 E 21',
  seats: 6,
  licenceCategory: 'C',
} as const;
const VAN = { name: 'SLRt', callsign: '439 E 40', seats: 5, licenceCategory: 'B' } as const;

function positionShape(x: number, y: number, scale: number, shape: string) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

const engine = drawFireEngine(ENGINE.callsign);
const van = drawRescueVan(VAN.callsign);

const VEHICLES = [
  { fields: ENGINE, svg: drawScene('day', positionShape(190, 830, 1.2, engine)) },
  { fields: VAN, svg: drawScene('dusk', positionShape(240, 820, 1.4, van)) },
];

const PHOTOS = [
  {
    caption: 'Nasza remiza',
    svg: drawScene('day', drawStation({ isLit: false }) + positionShape(860, 830, 0.55, engine)),
  },
  {
    caption: 'Po ćwiczeniach gminnych',
    svg: drawScene(
      'dusk',
      positionShape(170, 760, 0.68, van) + positionShape(620, 830, 0.8, engine),
    ),
  },
  {
    caption: 'Nocny wyjazd',
    svg: drawScene('night', drawStation({ isLit: true }) + positionShape(180, 840, 0.58, van)),
  },
  { caption: 'Nowy wóz bojowy', svg: drawScene('dusk', positionShape(190, 830, 1.2, engine)) },
];

const CERTIFICATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="594"
    font-family="Helvetica, Arial, sans-serif" text-anchor="middle">
  <rect x="24" y="24" width="792" height="546" fill="#fdfbf4" stroke="#086f91" stroke-width="6"/>
  <text x="420" y="230" font-size="56" font-weight="bold">ZAŚWIADCZENIE</text>
  <text x="420" y="310" font-size="28">o ukończeniu kursu kwalifikowanej pierwszej pomocy</text>
  <text x="420" y="440" font-size="28" fill="#b01c12">Dokument przykładowy</text></svg>`;

async function storeSvg(app: App, ownerId: string, kind: 'photo' | 'document', svg: string) {
  // Uploads refuse SVG, which sharp converts to PNG by default.
  const content = await sharp(Buffer.from(svg)).toBuffer();
  return storeMedia(app, { ownerId, kind, content });
}

export function storeCertificate(app: App, ownerId: string) {
  return storeSvg(app, ownerId, 'document', CERTIFICATE_SVG);
}

export async function seedVehiclesAndPhotos(app: App, admin: ActiveMembership) {
  for (const { fields, svg } of VEHICLES) {
    const photoId = await storeSvg(app, admin.userId, 'photo', svg);
    await createVehicle(app.database, admin, { ...fields, photoId });
  }
  for (const { caption, svg } of PHOTOS) {
    const mediaId = await storeSvg(app, admin.userId, 'photo', svg);
    await addPhoto(app.database, admin, { mediaId, caption });
  }
}
