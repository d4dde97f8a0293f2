import { getRoadClass } from '../osm/classify.ts';
import type { Tags } from '../osm/elements.ts';
import { parseRoadRefs } from '../osm/tag-values.ts';

// Valhalla has no profile for emergency vehicles, and its `ignore_access` option also ignores
// one-way streets. So the graph is built from rewritten tags: legal access bans are lifted for
// trucks, while directions, turn restrictions and size limits stay.

/** What Valhalla needs besides access. Every further tag would slow the graph build. */
const ROAD_KEY_PATTERN =
  /^(highway|name|junction|surface|tracktype|smoothness|bridge|tunnel|ford|lanes|oneway(:.*)?|max.*)$/;
const ACCESS_KEY_PATTERN = /^(access|vehicle|motor_vehicle|motorcar)$/;
const CAR_BANS = ['no', 'forestry', 'agricultural', 'emergency'];
const MINOR_CLASSES = ['unclassified', 'residential', 'service'];
const JUNCTION_NODES = ['traffic_signals', 'mini_roundabout', 'motorway_junction'];
const GATES = ['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'chain'];
const OPENABLE_BOLLARDS = ['removable', 'foldable', 'rising'];

/** In km/h. Valhalla's own speed on tracks is that of a pedestrian. */
const TRACK_SPEEDS: Tags = { grade1: '40', grade2: '30', grade3: '20', grade4: '15', grade5: '10' };
const DEFAULT_TRACK_SPEED = '20';
const WALKWAY_SPEED = '10';

function pickTags(tags: Tags, keyPattern: RegExp) {
  const picked: Tags = {};
  for (const key in tags) {
    if (keyPattern.test(key)) picked[key] = tags[key];
  }
  return picked;
}

const isEmergencyRoute = (tags: Tags) =>
  ['yes', 'designated'].includes(tags.emergency ?? '') || tags.service === 'emergency_access';

const hasCarBan = (tags: Tags) =>
  CAR_BANS.includes(tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '');

/** Members' own cars share the graph, and a ban on cars still holds for them. */
function createAccessTags(isClosedToCars: boolean): Tags {
  return { motor_vehicle: 'yes', hgv: 'yes', motorcar: isClosedToCars ? 'no' : 'yes' };
}

function getWayOverrides(tags: Tags, roadClass: string): Tags {
  if (roadClass === 'path' || roadClass === 'pedestrian') {
    return { highway: 'service', 'maxspeed:practical': WALKWAY_SPEED, ...createAccessTags(true) };
  }
  if (roadClass === 'track') {
    const speed = TRACK_SPEEDS[tags.tracktype ?? ''] ?? DEFAULT_TRACK_SPEED;
    return { 'maxspeed:practical': speed, ...createAccessTags(hasCarBan(tags)) };
  }
  // A main road that is closed to all traffic is usually being rebuilt, so its ban stays.
  const isOpened = MINOR_CLASSES.includes(roadClass) || isEmergencyRoute(tags);
  const accessTags = isOpened
    ? createAccessTags(tags.service === 'emergency_access' || hasCarBan(tags))
    : pickTags(tags, ACCESS_KEY_PATTERN);
  return { ref: parseRoadRefs(tags).ref, ...accessTags };
}

/** Returns the tags that the graph is built from, or undefined for a way that no engine can use. */
export function getRoutingWayTags(tags: Tags): Tags | undefined {
  if (tags.route === 'ferry') return tags;
  const roadClass = getRoadClass(tags);
  if (!roadClass || tags.highway === 'steps' || tags.emergency === 'no') return undefined;
  if (roadClass === 'path' && !isEmergencyRoute(tags)) return undefined;
  return Object.assign(pickTags(tags, ROAD_KEY_PATTERN), getWayOverrides(tags, roadClass));
}

/** Returns the tags of a node that affects routing: a barrier, a signal or a junction. */
export function getRoutingNodeTags(tags: Tags): Tags | undefined {
  const { barrier, highway } = tags;
  if (!barrier) return JUNCTION_NODES.includes(highway ?? '') ? tags : undefined;
  if (tags.emergency === 'no') return { barrier, access: 'no' };
  if (GATES.includes(barrier)) return { barrier, ...createAccessTags(hasCarBan(tags)) };
  if (isEmergencyRoute(tags) || OPENABLE_BOLLARDS.includes(tags.bollard ?? '')) {
    return { barrier: 'gate', ...createAccessTags(true) };
  }
  return tags;
}
