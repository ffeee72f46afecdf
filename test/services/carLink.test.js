import { buildCarLink, parseCarLink } from '../../src/services/carLink';

test('a built link parses to its server and car', () => {
  const serverId = '5d0c6f4e-8f0b-4c53-9a57-0b6f0e1c2d3a';
  expect(parseCarLink(buildCarLink(serverId, 12))).toEqual({
    serverId,
    carId: 12,
  });
});

test.each([
  null,
  'joulebook://open',
  'joulebook://car/garage',
  'joulebook://car/garage/one',
  'joulebook://car/garage/1/extra',
  'https://car/garage/1',
])('%s is not a car link', url => {
  expect(parseCarLink(url)).toBeNull();
});
