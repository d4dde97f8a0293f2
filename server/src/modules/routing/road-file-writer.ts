import type { OsmNode, OsmRelation, OsmWay, Tags } from '../osm/elements.ts';
import type { NodeStore } from '../osm/node-store.ts';
import { OsmFileWriter } from '../osm/pbf/osm-file-writer.ts';
import { getRoutingNodeTags, getRoutingWayTags } from './fire-engine-access.ts';

/**
 * Writes the input of the graph build: drivable ways, their nodes and turn restrictions.
 * Nodes come last, once the ways have marked them; Valhalla reads each type in its own pass.
 */
export class RoadFileWriter {
  wayCount = 0;
  private readonly file: OsmFileWriter;
  private readonly nodeTags = new Map<number, Tags>();

  constructor(
    filePath: string,
    private readonly nodes: NodeStore,
  ) {
    this.file = new OsmFileWriter(filePath);
  }

  addNode(node: OsmNode) {
    const tags = node.tags && getRoutingNodeTags(node.tags);
    if (tags) this.nodeTags.set(node.id, tags);
  }

  addWay(way: OsmWay) {
    const tags = way.tags && getRoutingWayTags(way.tags);
    if (!tags) return;
    const refs = way.refs.filter((id) => this.nodes.mark(id));
    if (refs.length < 2) return;
    this.file.add({ type: 'way', id: way.id, refs, tags });
    this.wayCount++;
  }

  addRelation(relation: OsmRelation) {
    if (relation.tags?.type !== 'restriction') return;
    // Valhalla ignores `only_u_turn`. The members define the turn, so another `only_` value works.
    const restriction = relation.tags.restriction?.replace('only_u_turn', 'only_left_turn');
    this.file.add({ ...relation, tags: { ...relation.tags, restriction } });
  }

  finish() {
    for (const { id, lat, lon } of this.nodes.listMarked()) {
      this.file.add({ type: 'node', id, lat, lon, tags: this.nodeTags.get(id) });
    }
    this.file.flush();
  }
}
