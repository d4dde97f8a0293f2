import type { Position } from '../../server/src/lib/schemas.ts';
import type { OsmNode, OsmRelation, OsmWay, Tags } from '../../server/src/modules/osm/elements.ts';
import { OsmFileWriter } from '../../server/src/modules/osm/pbf/osm-file-writer.ts';

const METERS_PER_DEGREE = 111_320;

/** Metres east and north of the origin. */
export type Vector = readonly [x: number, y: number];

const getMetersPerLngDegree = ({ lat }: Position) =>
  METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export function toPosition(origin: Position, [x, y]: Vector): Position {
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lng: origin.lng + x / getMetersPerLngDegree(origin),
  };
}

export function toVector(origin: Position, { lat, lng }: Position): Vector {
  return [
    (lng - origin.lng) * getMetersPerLngDegree(origin),
    (lat - origin.lat) * METERS_PER_DEGREE,
  ];
}

/** Builds an .osm.pbf file in metres. Ways that pass through the same point share its node. */
export class ExtractBuilder {
  private readonly nodes = new Map<string, OsmNode>();
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  constructor(private readonly origin: Position) {}

  addNode(point: Vector, tags?: Tags) {
    const key = `${Math.round(point[0] * 100)},${Math.round(point[1] * 100)}`;
    let node = this.nodes.get(key);
    if (!node) {
      const { lat, lng } = toPosition(this.origin, point);
      node = { type: 'node', id: this.nodes.size + 1, lat, lon: lng };
      this.nodes.set(key, node);
    }
    if (tags) node.tags = tags;
    return node.id;
  }

  addWay(points: readonly Vector[], tags?: Tags) {
    const id = this.ways.length + 1;
    this.ways.push({ type: 'way', id, refs: points.map((point) => this.addNode(point)), tags });
    return id;
  }

  /** Closes the outline. */
  addArea(points: readonly Vector[], tags?: Tags) {
    return this.addWay([...points, ...points.slice(0, 1)], tags);
  }

  addRelation(members: OsmRelation['members'], tags: Tags) {
    this.relations.push({ type: 'relation', id: this.relations.length + 1, members, tags });
  }

  write(filePath: string) {
    const file = new OsmFileWriter(filePath);
    for (const element of [...this.nodes.values(), ...this.ways, ...this.relations]) {
      file.add(element);
    }
    file.flush();
  }
}
