/** The projection's central meridian, 19° E, at about 52° N. */
const EASTING = 500_000;
const NORTHING = 459_309.21;
export const EXPECTED_POSITION = { lat: 52, lng: 19 };

const POINTS = {
  short: `<gml:Point srsName="EPSG:2180"><gml:pos>${EASTING} ${NORTHING}</gml:pos></gml:Point>`,
  urn: `<gml:Point srsName="urn:ogc:def:crs:EPSG::2180"><gml:pos>${NORTHING} ${EASTING}</gml:pos></gml:Point>`,
  absent: `<gml:Point><gml:pos>${NORTHING} ${EASTING}</gml:pos></gml:Point>`,
};

export const buildGml = (...features: string[]) =>
  `<?xml version="1.0"?><gml:FeatureCollection>${features.join('')}</gml:FeatureCollection>`;

export function buildAddress2012(
  houseNumber: string,
  { locality = 'Łąkie', srsForm = 'urn' as keyof typeof POINTS } = {},
) {
  const units = ['Polska', 'łódzkie', 'łęczycki', 'Grabów'].map(
    (name) => `<p:jednostkaAdmnistracyjna>${name}</p:jednostkaAdmnistracyjna>`,
  );
  return `<p:PRG_PunktAdresowy><bt:lokalnyId>${locality}-${houseNumber}</bt:lokalnyId>
    ${units.join('')}<p:miejscowosc>${locality}</p:miejscowosc><p:ulica>ul. Polna</p:ulica>
    <p:numerPorzadkowy>${houseNumber}</p:numerPorzadkowy><p:kodPocztowy>99-150</p:kodPocztowy>
    <p:pozycja>${POINTS[srsForm]}</p:pozycja></p:PRG_PunktAdresowy>`;
}

/** The address precedes the locality and the street that it links to. */
export function buildAddress2021(houseNumber: string) {
  return `<p:AD_PunktAdresowy gml:id="a"><p:lokalnyId>Łąkie-${houseNumber}</p:lokalnyId>
    <p:numerPorzadkowy>${houseNumber}</p:numerPorzadkowy>${POINTS.short}
    <p:miejscowosc xlink:href="#m"/><p:ulica2 xlink:href="#u"/></p:AD_PunktAdresowy>
    <p:AD_Miejscowosc gml:id="m"><p:nazwa>Łąkie</p:nazwa><p:TERYTGminy>1004043</p:TERYTGminy></p:AD_Miejscowosc>
    <p:AD_UlicaPlac gml:id="u"><p:nazwaPelna>Polna</p:nazwaPelna></p:AD_UlicaPlac>`;
}
