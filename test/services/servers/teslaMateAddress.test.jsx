import { buildCostPageUrl } from '../../../src/services/servers/teslaMateAddress';

test.each([
  ['http://car.local:4000', 'http://car.local:4000/charge-cost/7'],
  [
    'https://user:pw@example.com/tm/?a=1',
    'https://example.com/tm/charge-cost/7',
  ],
  ['tel:123', null],
  ['file:///etc/hosts', null],
  ['not a url', null],
  [null, null],
])('buildCostPageUrl maps %j to %j', (teslaMateUrl, expected) => {
  expect(buildCostPageUrl(teslaMateUrl, 7)).toBe(expected);
});
