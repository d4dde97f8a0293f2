import type pg from 'pg';
import type { Position } from '../../lib/schemas.ts';
import * as tables from '../geodata/tables.ts';
import type { Point } from '../geodata/web-mercator.ts';
import type { ImportSummary } from '../imports/summary.ts';
import * as classify from './classify.ts';
import { formatOsmId, type OsmElement, type Tags } from './elements.ts';
import { getArea, getCenter, type Polygon } from './geometry.ts';
import { TableWriter } from './table-writer.ts';
import * as values from './tag-values.ts';

const MAP_FEATURE_SUBJECT = 'hydrants, suction points and posts';

function getAreaSubject(tags: Tags) {
  if (classify.getAdminLevel(tags)) return 'boundaries';
  return classify.isBuilding(tags) ? 'buildings' : 'areas';
}

/** Turns tagged geometries into rows of the geodata tables. */
export class FeatureWriter {
  /** Keys are the subjects of the import summary. */
  readonly writers;

  constructor(
    pool: pg.Pool,
    private readonly summary: ImportSummary,
  ) {
    this.writers = {
      roads: new TableWriter(tables.osmRoads, pool),
      buildings: new TableWriter(tables.osmBuildings, pool),
      areas: new TableWriter(tables.osmAreas, pool),
      waterways: new TableWriter(tables.osmWaterways, pool),
      coastlines: new TableWriter(tables.osmCoastlines, pool),
      railways: new TableWriter(tables.osmRailways, pool),
      boundaries: new TableWriter(tables.osmBoundaries, pool),
      localities: new TableWriter(tables.osmLocalities, pool),
      addresses: new TableWriter(tables.osmAddresses, pool),
      stations: new TableWriter(tables.osmStations, pool),
      [MAP_FEATURE_SUBJECT]: new TableWriter(tables.mapFeatures, pool),
    };
  }

  addPoint(element: OsmElement, tags: Tags, position: Position) {
    const houseNumber = tags['addr:housenumber'];
    if (houseNumber) {
      this.writers.addresses.add({
        houseNumber,
        street: tags['addr:street'],
        place: tags['addr:place'],
        city: tags['addr:city'],
        postcode: tags['addr:postcode'],
        ...position,
      });
    }
    // A locality's outline repeats the tags of its node.
    const kind = element.type === 'node' && classify.getLocalityKind(tags);
    if (kind && tags.name) {
      const population = values.parsePopulation(tags.population);
      this.writers.localities.add({ kind, name: tags.name, population, ...position });
    }
    if (tags.amenity === 'fire_station') {
      const osmId = formatOsmId(element);
      this.writers.stations.add({ osmId, tags: tags as Record<string, string>, ...position });
    }
    this.addMapFeature(element, tags, position);
  }

  addLine(tags: Tags, points: Point[]) {
    const { name } = tags;
    const geom = { line: points };
    const isBridge = values.isTagSet(tags.bridge);
    const isTunnel = values.isTagSet(tags.tunnel);
    const roadClass = classify.getRoadClass(tags);
    if (roadClass) {
      // Trails carry numbers that look like those of national roads.
      const isTrail = roadClass === 'path' || roadClass === 'track';
      const { ref, network } = values.parseRoadRefs(isTrail ? {} : tags);
      this.writers.roads.add({
        class: roadClass,
        name,
        ref,
        network,
        isLink: Boolean(tags.highway?.endsWith('_link')),
        isOneWay: classify.isOneWay(tags),
        isBridge,
        isTunnel,
        layer: values.parseLayer(tags.layer),
        geom: { line: tags.oneway === '-1' ? points.toReversed() : points },
      });
    }
    const waterwayClass = classify.getWaterwayClass(tags);
    if (waterwayClass) {
      this.writers.waterways.add({ class: waterwayClass, name, isTunnel, geom });
    }
    if (classify.isCoastline(tags)) this.writers.coastlines.add({ geom });
    const railwayClass = classify.getRailwayClass(tags);
    if (railwayClass) {
      this.writers.railways.add({ class: railwayClass, isBridge, isTunnel, geom });
    }
  }

  addArea(element: OsmElement, tags: Tags, polygons: Polygon[]) {
    const { name } = tags;
    const geom = { polygons };
    if (classify.isBuilding(tags)) this.writers.buildings.add({ geom });
    const areaClass = classify.getAreaClass(tags);
    if (areaClass) {
      this.writers.areas.add({ class: areaClass, name, area: getArea(polygons), geom });
    }
    const adminLevel = classify.getAdminLevel(tags);
    if (adminLevel && name) {
      this.writers.boundaries.add({ adminLevel, name, terc: tags['teryt:terc'], geom });
    }
    if (classify.isPointOfInterest(tags)) this.addPoint(element, tags, getCenter(polygons));
  }

  skipIncompleteArea(tags: Tags) {
    this.summary
      .getCounts(getAreaSubject(tags))
      .skipped.add('the outline is open or leaves the extract');
  }

  private addMapFeature(element: OsmElement, tags: Tags, position: Position) {
    const kind = classify.getMapFeatureKind(tags);
    if (!kind) return;
    const feature = { id: formatOsmId(element), kind, ...position } as const;
    if (kind !== 'kmPost') {
      this.writers[MAP_FEATURE_SUBJECT].add({
        ...feature,
        hydrantType: tags['fire_hydrant:type'],
        hydrantPosition: tags['fire_hydrant:position'],
        diameterMillimeters: values.parseDiameter(tags['fire_hydrant:diameter']),
      });
      return;
    }
    const distanceKilometers = values.parseKilometers(tags.distance ?? tags.pk);
    if (distanceKilometers === undefined) {
      this.summary
        .getCounts(MAP_FEATURE_SUBJECT)
        .skipped.add('the post states no distance', feature.id);
      return;
    }
    const roadRef = values.parseRoadRefs(tags).ref;
    this.writers[MAP_FEATURE_SUBJECT].add({ ...feature, roadRef, distanceKilometers });
  }
}
