import {
  buildFormValues,
  buildServerDraft,
  serverSchema,
} from '../../../src/services/servers/serverForm';
import { buildServer } from '../../support/testDevice';

const NOTHING_SAVED = { server: null, credential: null };

function submitForm(typedValues, saved = NOTHING_SAVED) {
  const values = { ...buildFormValues(saved), name: 'Garage', ...typedValues };
  return buildServerDraft(
    serverSchema.validateSync(values, { context: saved }),
    saved,
  );
}

test.each([
  ['car.example.com', 'https://car.example.com'],
  ['  HTTPS://Car.Example.COM/  ', 'https://car.example.com'],
  ['https://car.example.com/api/', 'https://car.example.com'],
  ['https://car.example.com/API/v1', 'https://car.example.com'],
  [
    'https://car.example.com/api/v1/cars/1/status?show=1#top',
    'https://car.example.com',
  ],
  [
    'car.example.com:8443/Logger/api/v1/',
    'https://car.example.com:8443/Logger',
  ],
  ['https://owner:secret@car.example.com', 'https://car.example.com'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['nas:8080', 'http://nas:8080'],
  ['nas.local:443', 'https://nas.local'],
  ['[FD00::1]:8080', 'http://[fd00::1]:8080'],
  ['fd00::1', 'http://[fd00::1]'],
  ['nas.tail1234.ts.net', 'https://nas.tail1234.ts.net'],
])('the address %j means %s', (url, expectedBaseUrl) => {
  expect(submitForm({ url }).baseUrls[0]).toBe(expectedBaseUrl);
});

test('a trailing /api is also tried as a real prefix', () => {
  expect(
    submitForm({ url: 'https://example.com/mytesla/api/' }).baseUrls,
  ).toEqual(['https://example.com/mytesla', 'https://example.com/mytesla/api']);
});

test.each([
  '127.0.0.1',
  '10.1.2.3',
  '172.31.0.1',
  '169.254.1.1',
  '100.64.0.1',
  '[::1]',
  '[fe80::1]',
  '[::ffff:192.168.0.1]',
  'nas',
  'nas.local',
  'nas.lan',
  'nas.internal',
  'nas.home.arpa',
  'nas.tail1234.ts.net',
])('http is accepted for the LAN host %s', host => {
  expect(submitForm({ url: `http://${host}` }).origin).toMatch(/^http:/);
});

test.each([
  ['http://example.com', 'urlInsecure'],
  ['http://172.32.0.1', 'urlInsecure'],
  ['http://100.128.0.1', 'urlInsecure'],
  ['http://[2001:db8::1]', 'urlInsecure'],
  ['http://3405803777', 'urlInsecure'],
  ['http://example.com/a@car.local', 'urlInsecure'],
  ['http://car.local.example.com', 'urlInsecure'],
  ['http://example。com', 'urlInternational'],
  ['not a url', 'urlInvalid'],
  ['ftp://nas.local', 'urlScheme'],
  ['https://api.myteslamate.com/?token=1', 'urlFleetProxy'],
  ['   ', 'required'],
])('the address %j is refused with %s', (url, errorKey) => {
  expect(() => submitForm({ url })).toThrow(`servers.validation.${errorKey}`);
});

test('an oversized address is refused', () => {
  expect(() => submitForm({ url: 'a'.repeat(100000) })).toThrow(
    'servers.validation.tooLong',
  );
});

test('a name over 40 characters is refused', () => {
  expect(() => submitForm({ url: 'nas', name: 'x'.repeat(41) })).toThrow(
    'servers.validation.nameLength',
  );
});

test.each([
  ' Abc123 ',
  'abc123.api.myteslamate.com',
  'https://abc123.api.myteslamate.com/api/v1',
])('the hosted instance %j uses Basic with its label', instance => {
  expect(
    submitForm({ kind: 'hosted', instance, secret: ' token\n' }),
  ).toMatchObject({
    baseUrls: ['https://abc123.api.myteslamate.com'],
    authMethod: 'basic',
    credential: { username: 'abc123', secret: 'token' },
  });
});

test('a token pasted with its "Bearer" prefix is the bare token', () => {
  expect(
    submitForm({ url: 'nas', authMethod: 'bearer', secret: ' Bearer abc ' })
      .credential,
  ).toEqual({ secret: 'abc' });
});

test('a password keeps its spaces', () => {
  expect(
    submitForm({
      url: 'nas',
      authMethod: 'basic',
      username: ' owner ',
      secret: ' a b ',
    }).credential,
  ).toEqual({ username: 'owner', secret: ' a b ' });
});

test('a header value with a line break is refused', () => {
  expect(() =>
    submitForm({
      url: 'nas',
      authMethod: 'header',
      headerName: 'X-Key',
      secret: 'a\r\nCookie: b',
    }),
  ).toThrow('servers.validation.headerValue');
});

describe('an empty secret while editing', () => {
  const saved = {
    server: buildServer('https://one.example.com', { authMethod: 'bearer' }),
    credential: { secret: 'saved' },
  };

  test('keeps the saved secret on the same origin', () => {
    expect(
      submitForm({ url: 'https://one.example.com/logger' }, saved).credential
        .secret,
    ).toBe('saved');
  });

  test('is refused on another origin', () => {
    expect(() => submitForm({ url: 'https://two.example.com' }, saved)).toThrow(
      'servers.validation.required',
    );
  });
});

describe('the TeslaMate address', () => {
  const submitAddress = teslaMateUrl =>
    submitForm({ url: 'nas', teslaMateUrl });

  test.each([
    ['  ', null],
    ['tm.example.com', 'https://tm.example.com'],
    ['  HTTPS://TM.Example.COM/  ', 'https://tm.example.com'],
    ['http://tm.example.com', 'http://tm.example.com'],
    ['192.168.1.20:4000/', 'http://192.168.1.20:4000'],
    ['example.com/TeslaMate/?token=1#top', 'https://example.com/TeslaMate'],
    ['example.com/tm/charge-cost/12', 'https://example.com/tm'],
  ])('%j is saved as %j', (input, expectedUrl) => {
    expect(submitAddress(input).teslaMateUrl).toBe(expectedUrl);
  });

  test.each([
    ['not a url', 'urlInvalid'],
    ['ftp://nas.local', 'urlScheme'],
    ['file:///etc/hosts', 'urlScheme'],
    ['example。com', 'urlInternational'],
    ['owner:secret@tm.example.com', 'urlLogin'],
    ['https://:secret@tm.example.com', 'urlLogin'],
  ])('%j is refused with %s', (input, errorKey) => {
    expect(() => submitAddress(input)).toThrow(
      `servers.validation.${errorKey}`,
    );
  });

  test('is empty for a server stored without the field', () => {
    const saved = { server: buildServer('http://nas'), credential: null };
    expect(submitForm({}, saved).teslaMateUrl).toBeNull();
  });

  test('is kept when another field is edited', () => {
    const server = buildServer('http://nas', {
      teslaMateUrl: 'http://nas:4000',
    });
    expect(
      submitForm({ name: 'Cabin' }, { server, credential: null }).teslaMateUrl,
    ).toBe('http://nas:4000');
  });
});
