import { createRowMatcher } from '../../src/analytics/rowFilter';
import {
  getDriveTag,
  listRoutes,
  sumDrivesByTag,
} from '../../src/analytics/tags';
import { buildDrive } from './insightRows';

const rules = [{ startAddress: 'Work', endAddress: 'Home', tag: 'commute' }];
const inboundDrive = buildDrive({ distanceKm: 40 });
const outboundDrive = buildDrive({
  startHour: 5,
  distanceKm: 38,
  startAddress: 'Home',
  endAddress: 'Work',
});

test('a rule tags a drive on its route', () => {
  expect(getDriveTag({ tags: {}, rules }, inboundDrive)).toBe('commute');
});

test('a rule does not tag the opposite direction', () => {
  expect(getDriveTag({ tags: {}, rules }, outboundDrive)).toBe('none');
});

test("a drive's own tag overrides the rule", () => {
  const tags = { [inboundDrive.startAt]: 'private' };
  expect(getDriveTag({ tags, rules }, inboundDrive)).toBe('private');
});

test('the tag filter includes drives tagged by a rule', () => {
  const isMatch = createRowMatcher({ tag: 'commute' }, { tags: {}, rules });
  expect([inboundDrive, outboundDrive].filter(isMatch)).toEqual([inboundDrive]);
});

test('totals cover every tag and the untagged drives', () => {
  expect(
    sumDrivesByTag({ tags: {}, rules }, [inboundDrive, outboundDrive]),
  ).toMatchObject([
    { tag: 'business', distanceKm: 0 },
    { tag: 'commute', distanceKm: 40 },
    { tag: 'private', distanceKm: 0 },
    { tag: 'none', distanceKm: 38 },
  ]);
});

test('routes are listed most frequent first', () => {
  expect(listRoutes([inboundDrive, outboundDrive, outboundDrive])).toEqual([
    { startAddress: 'Home', endAddress: 'Work', driveCount: 2 },
    { startAddress: 'Work', endAddress: 'Home', driveCount: 1 },
  ]);
});

test('a drive with an unknown address has no route', () => {
  expect(listRoutes([buildDrive({ endAddress: null })])).toEqual([]);
});
