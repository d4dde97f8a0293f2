import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { OperatorError } from '../../../lib/errors.ts';
import { createDecoder, type TextOptions } from '../files/text.ts';

const FEATURE_TYPES = new Map<string, GmlFeature['type']>([
  ['PRG_PunktAdresowy', 'address2012'],
  ['AD_PunktAdresowy', 'address2021'],
  ['AD_Miejscowosc', 'locality'],
  ['AD_UlicaPlac', 'street'],
]);

export interface GmlFeature {
  type: 'address2012' | 'address2021' | 'locality' | 'street';
  gmlId?: string;
  srsName?: string;
  /** The texts of the leaf elements, by their names without a namespace prefix. */
  texts: Map<string, string[]>;
  /** The `gml:id` that each linking element refers to. */
  links: Map<string, string>;
}

const getLocalName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Resolving namespaces would halve the parser's speed, and these attributes have fixed prefixes. */
function readAttributes(feature: GmlFeature, { name, attributes }: SaxesTagPlain) {
  const href = attributes['xlink:href'];
  if (href) feature.links.set(getLocalName(name), href.slice(href.indexOf('#') + 1));
  feature.srsName = attributes.srsName ?? feature.srsName;
}

/** Yields the features of each chunk. The file can be several gigabytes. */
export async function* parseGml(chunks: AsyncIterable<Uint8Array>, options: TextOptions) {
  const decoder = createDecoder(options);
  const parser = new SaxesParser();
  const features: GmlFeature[] = [];
  let feature: GmlFeature | undefined;
  let text = '';

  parser.on('opentag', (tag) => {
    const type = FEATURE_TYPES.get(getLocalName(tag.name));
    if (type) {
      feature = { type, gmlId: tag.attributes['gml:id'], texts: new Map(), links: new Map() };
    } else if (feature) readAttributes(feature, tag);
    text = '';
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('closetag', ({ name }) => {
    if (!feature) return;
    const localName = getLocalName(name);
    const value = text.trim();
    text = '';
    if (FEATURE_TYPES.has(localName)) {
      features.push(feature);
      feature = undefined;
    } else if (value) {
      feature.texts.set(localName, [...(feature.texts.get(localName) ?? []), value]);
    }
  });

  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield features.splice(0);
  }
  parser.write(decoder.decode()).close();
}

/** The short form of `srsName` puts the easting first. The URN and URL forms, or none, the northing. */
export function getGridPosition({ srsName, texts }: GmlFeature) {
  if (srsName && !srsName.endsWith('2180')) {
    throw new OperatorError(`The coordinate system is ${srsName}. Only EPSG:2180 is supported.`);
  }
  const [first = NaN, second = NaN] = texts.get('pos')?.[0]?.split(/\s+/).map(Number) ?? [];
  return /^EPSG:/i.test(srsName ?? '')
    ? { easting: first, northing: second }
    : { easting: second, northing: first };
}
