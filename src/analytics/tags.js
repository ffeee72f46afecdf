import { group, groups, sort } from 'd3-array';
import { sumDrives } from './totals';

export const TAGS = ['business', 'commute', 'private'];
export const NO_TAG = 'none';
export const TAG_CHOICES = [...TAGS, NO_TAG];

// A route is any object with `startAddress` and `endAddress`, such as a drive or a rule.

export const isRouteKnown = route =>
  route.startAddress !== null && route.endAddress !== null;

export const isSameRoute = (first, second) =>
  first.startAddress === second.startAddress &&
  first.endAddress === second.endAddress;

export const findRule = (rules, route) =>
  rules.find(rule => isSameRoute(rule, route));

/** The drive's own tag takes precedence over the rule for its route. */
export function getDriveTag({ tags, rules }, drive) {
  return tags[drive.startAt] ?? findRule(rules, drive)?.tag ?? NO_TAG;
}

/** Returns `{ tag, ...driveTotals }` for each of TAG_CHOICES. */
export function sumDrivesByTag(logbook, drives) {
  const drivesByTag = group(drives, drive => getDriveTag(logbook, drive));
  return TAG_CHOICES.map(tag => ({
    tag,
    ...sumDrives(drivesByTag.get(tag) ?? []),
  }));
}

/** Returns `{ startAddress, endAddress, driveCount }` for each known route, most frequent first. */
export function listRoutes(drives) {
  const routes = groups(
    drives.filter(isRouteKnown),
    drive => drive.startAddress,
    drive => drive.endAddress,
  ).flatMap(([startAddress, destinations]) =>
    destinations.map(([endAddress, routeDrives]) => ({
      startAddress,
      endAddress,
      driveCount: routeDrives.length,
    })),
  );
  return sort(routes, route => -route.driveCount);
}
