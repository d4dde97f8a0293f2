import { OperatorError } from '../../lib/errors.ts';
import { type Point, projectPosition } from '../geodata/web-mercator.ts';
import type { RoadFileWriter } from '../routing/road-file-writer.ts';
import { isImportedArea, isImportedLine } from './classify.ts';
import {
  ELEMENT_TYPES,
  formatOsmId,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
} from './elements.ts';
import type { FeatureWriter } from './feature-writer.ts';
import { assemblePolygons, isRing } from './multipolygon.ts';
import type { NodeStore } from './node-store.ts';

function isAreaRelation({ tags }: OsmRelation) {
  return (tags?.type === 'multipolygon' || tags?.type === 'boundary') && isImportedArea(tags);
}

/** Resolves the geometry of each element of a sorted file and passes it to the writers. */
export class ElementLoader {
  /** The node ids of the ways that area relations consist of. */
  private readonly memberWays = new Map<number, number[]>();
  private previousElement?: OsmElement;

  constructor(
    private readonly nodes: NodeStore,
    private readonly features: FeatureWriter,
    private readonly roadFile: RoadFileWriter,
  ) {}

  /** Call this for every relation before `load`. */
  registerMembers(relation: OsmRelation) {
    if (!isAreaRelation(relation)) return;
    for (const { type, ref } of relation.members) if (type === 'way') this.memberWays.set(ref, []);
  }

  load(element: OsmElement) {
    this.checkOrder(element);
    if (element.type === 'node') this.loadNode(element);
    else if (element.type === 'way') this.loadWay(element);
    else this.loadRelation(element);
  }

  private checkOrder(element: OsmElement) {
    const previous = this.previousElement;
    this.previousElement = element;
    if (!previous) return;
    const isInOrder =
      previous.type === element.type
        ? previous.id < element.id
        : ELEMENT_TYPES.indexOf(previous.type) < ELEMENT_TYPES.indexOf(element.type);
    if (isInOrder) return;
    throw new OperatorError(
      `The file is not sorted by type and id: ${formatOsmId(element)} follows ${formatOsmId(previous)}. Run "osmium sort" on it.`,
    );
  }

  private loadNode(node: OsmNode) {
    this.nodes.add(node);
    if (!node.tags) return;
    this.features.addPoint(node, node.tags, { lat: node.lat, lng: node.lon });
    this.roadFile.addNode(node);
  }

  private loadWay(way: OsmWay) {
    if (this.memberWays.has(way.id)) this.memberWays.set(way.id, way.refs);
    const { tags } = way;
    if (!tags) return;
    this.roadFile.addWay(way);
    if (isImportedLine(tags)) {
      for (const line of this.resolveLines(way.refs)) this.features.addLine(tags, line);
    }
    if (way.refs[0] === way.refs.at(-1) && isImportedArea(tags)) {
      const outerRing = this.resolveCompleteLine(way.refs);
      if (outerRing && isRing(outerRing)) {
        this.features.addArea(way, tags, [{ outerRing, innerRings: [] }]);
      } else {
        this.features.skipIncompleteArea(tags);
      }
    }
  }

  private loadRelation(relation: OsmRelation) {
    this.roadFile.addRelation(relation);
    if (!relation.tags || !isAreaRelation(relation)) return;
    const polygons = this.resolvePolygons(relation);
    if (polygons) this.features.addArea(relation, relation.tags, polygons);
    else this.features.skipIncompleteArea(relation.tags);
  }

  /** Omits member ways that the extract lacks, so that an area survives the loss of a hole. */
  private resolvePolygons({ members }: OsmRelation) {
    const outerLines: Point[][] = [];
    const innerLines: Point[][] = [];
    for (const { type, ref, role } of members) {
      if (type !== 'way' || !['outer', 'inner', ''].includes(role)) continue;
      const line = this.resolveCompleteLine(this.memberWays.get(ref) ?? []);
      if (line) (role === 'inner' ? innerLines : outerLines).push(line);
    }
    return assemblePolygons(outerLines, innerLines);
  }

  private resolveCompleteLine(nodeIds: number[]) {
    const [line] = this.resolveLines(nodeIds);
    return line?.length === nodeIds.length ? line : undefined;
  }

  /** Splits the way where the extract lacks its nodes. */
  private resolveLines(nodeIds: number[]) {
    let line: Point[] = [];
    const lines = [line];
    for (const id of nodeIds) {
      const node = this.nodes.get(id);
      if (node) {
        line.push(projectPosition(node.lat, node.lon));
      } else {
        line = [];
        lines.push(line);
      }
    }
    return lines.filter((points) => points.length >= 2);
  }
}
