import { getRoadClass } from '../osm/classify.ts';
import type { Tags } from '../osm/elements.ts';
import { parseRoadRefs } from '../osm/tag-values.ts';

// Valhalla has no profile for emergency vehicles, and its `ignore_access` option also ignores
// one-way streets. So the graph is built from rewritten tags: legal access bans are lifted for
// trucks, while directions, turn restrictions and size limits stay.

const ACCESS_KEY_PATTERN =
  /^(access|vehicle|motor_vehicle|motorcar|hgv|goods|locked)(:conditional)?$/;
const CAR_BANS = ['no', 'forestry', 'agricultural', 'emergency'];
const MINOR_CLASSES = ['unclassified', 'residential', 'pedestrian', 'service', 'track'];
const GATES = ['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'chain'];
const OPENABLE_BOLLARDS = ['removable', 'foldable', 'rising'];

/** In km/h. Valhalla's own speed on tracks is a walking pace. */
const TRACK_SPEEDS: Tags = { grade1: '40', grade2: '30', grade3: '20', grade4: '15', grade5: '10' };
const DEFAULT_TRACK_SPEED = '20';
const WALKWAY_SPEED = '10';

function omitTags(tags: Tags, isOmitted: (key: string) => boolean): Tags {
  return Object.fromEntries(Object.entries(tags).filter(([key]) => !isOmitted(key)));
}

const isEmergencyRoute = (tags: Tags) =>
  ['yes', 'designated'].includes(tags.emergency ?? '') || tags.service === 'emergency_access';

const hasCarBan = (tags: Tags) =>
  CAR_BANS.includes(tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '');

/** Members' own cars share the graph, and a ban on cars still holds for them. */
function grantAccess(tags: Tags, isClosedToCars: boolean): Tags {
  return {
    ...omitTags(tags, (key) => ACCESS_KEY_PATTERN.test(key)),
    motor_vehicle: 'yes',
    hgv: 'yes',
    motorcar: isClosedToCars ? 'no' : 'yes',
  };
}

/** Returns the tags that the graph is built from, or undefined for a way that no engine can use. */
export function getRoutingWayTags(wayTags: Tags): Tags | undefined {
  if (wayTags.route === 'ferry') return wayTags;
  const roadClass = getRoadClass(wayTags);
  if (!roadClass || wayTags.highway === 'steps' || wayTags.emergency === 'no') return undefined;
  if (roadClass === 'path' && !isEmergencyRoute(wayTags)) return undefined;

  const tags: Tags = {
    ...wayTags,
    ref: roadClass === 'track' ? undefined : parseRoadRefs(wayTags).ref,
  };
  if (!MINOR_CLASSES.includes(roadClass) && !isEmergencyRoute(tags)) {
    // A main road that is closed to all traffic is usually being rebuilt. Truck bans do not apply.
    return omitTags(tags, (key) => key.startsWith('hgv'));
  }
  if (roadClass === 'path' || roadClass === 'pedestrian') {
    return { ...grantAccess(tags, true), highway: 'service', 'maxspeed:practical': WALKWAY_SPEED };
  }
  if (roadClass === 'track') {
    const speed = TRACK_SPEEDS[tags.tracktype ?? ''] ?? DEFAULT_TRACK_SPEED;
    return { 'maxspeed:practical': speed, ...grantAccess(tags, hasCarBan(tags)) };
  }
  const isFireRoad = tags.service === 'emergency_access';
  // Valhalla keeps through traffic off driveways and parking aisles, so `service` is dropped.
  return { ...grantAccess(tags, isFireRoad || hasCarBan(tags)), service: undefined };
}

/** Returns the tags of a node that affects routing: a barrier, a signal or a junction. */
export function getRoutingNodeTags(tags: Tags): Tags | undefined {
  const { barrier, highway } = tags;
  if (!barrier) {
    const isRelevant = ['traffic_signals', 'mini_roundabout', 'motorway_junction'];
    return isRelevant.includes(highway ?? '') ? tags : undefined;
  }
  if (tags.emergency === 'no') return { barrier, access: 'no' };
  if (GATES.includes(barrier)) return grantAccess(tags, hasCarBan(tags));
  if (isEmergencyRoute(tags) || OPENABLE_BOLLARDS.includes(tags.bollard ?? '')) {
    return grantAccess({ barrier: 'gate' }, true);
  }
  return tags;
}
