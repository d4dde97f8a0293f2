type Attributes = Record<string, string | number | boolean | undefined>;

/** A Mapnik symbolizer. Lengths are in points. */
export interface Symbolizer {
  type: 'Polygon' | 'PolygonPattern' | 'Line' | 'Markers' | 'Text' | 'Shield';
  attributes: Attributes;
  /** The column that a Text or Shield symbolizer prints. */
  textColumn?: string;
}

export interface Rule {
  /** A Mapnik expression. A feature is drawn by the first rule that matches it. */
  filter?: string;
  symbolizers: Symbolizer[];
}

export type OutlineName = 'countries' | 'borders';

export interface StyleLayer {
  /** An SQL query that returns `geom` in EPSG:3857, or one of the built-in outlines. */
  source: { query: string } | { outline: OutlineName };
  rules: Rule[];
}

/** What one tile layer draws at one zoom, from the bottom up. */
export interface MapStyle {
  backgroundColor?: string;
  layers: StyleLayer[];
}

export const WEB_MERCATOR = 'epsg:3857';

export function getStyleName(layerIndex: number) {
  return `style-${layerIndex}`;
}

function escapeXml(text: string) {
  return text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatElement(name: string, attributes: Attributes, content: string) {
  const formattedAttributes = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeXml(String(value))}"`);
  return `<${name}${formattedAttributes.join('')}>${content}</${name}>`;
}

function formatRule({ filter, symbolizers }: Rule) {
  const elements = symbolizers.map(({ type, attributes, textColumn }) =>
    formatElement(`${type}Symbolizer`, attributes, textColumn ? `[${textColumn}]` : ''),
  );
  if (filter) elements.unshift(formatElement('Filter', {}, escapeXml(filter)));
  return formatElement('Rule', {}, elements.join(''));
}

/** Returns the styles only: layers are added in code, so that maps can share the outlines. */
export function formatStyleXml({ backgroundColor, layers }: MapStyle) {
  const styles = layers.map(({ rules }, index) =>
    formatElement(
      'Style',
      { name: getStyleName(index), 'filter-mode': 'first' },
      rules.map(formatRule).join(''),
    ),
  );
  return formatElement(
    'Map',
    { srs: WEB_MERCATOR, 'background-color': backgroundColor },
    styles.join(''),
  );
}
