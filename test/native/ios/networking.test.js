import { readText } from './support/iosFiles';
import { getTarget } from './support/xcodeProject';

const LAN_RANGES = [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1/128',
  'fc00::/7',
  'fe80::/10',
];
const LAN_DOMAINS = ['home.arpa', 'internal', 'lan', 'ts.net'];

const readReactNativeSource = filePath =>
  readText(`../node_modules/react-native/Libraries/${filePath}`);

describe.each(['Joulebook', 'JoulebookWidgets'])(
  'App Transport Security in %s',
  name => {
    const policy = getTarget(name).info.NSAppTransportSecurity;

    it('allows http to .local and single-label hosts', () => {
      expect(policy.NSAllowsLocalNetworking).toBe(true);
    });

    it.each(LAN_RANGES)('allows http to %s', range => {
      expect(policy.NSExceptionDomains[range]).toEqual({
        NSExceptionAllowsInsecureHTTPLoads: true,
      });
    });

    it.each(LAN_DOMAINS)('allows http to hosts under .%s', domain => {
      expect(policy.NSExceptionDomains[domain]).toEqual({
        NSExceptionAllowsInsecureHTTPLoads: true,
        NSIncludesSubdomains: true,
      });
    });

    it('allows http to no other host', () => {
      expect(policy).not.toHaveProperty('NSAllowsArbitraryLoads');
      expect(new Set(Object.keys(policy.NSExceptionDomains))).toEqual(
        new Set([...LAN_RANGES, ...LAN_DOMAINS]),
      );
    });
  },
);

// JoulebookRequestHandler would still compile if an upgrade broke one of these
// assumptions, but cross-origin redirects would be followed again.
describe('React Native', () => {
  it('loads the request handlers that the dependency provider names', () => {
    expect(readReactNativeSource('AppDelegate/RCTAppSetupUtils.mm')).toContain(
      'dependencyProvider.URLRequestHandlerClassNames',
    );
  });

  it('selects a request handler by priority', () => {
    expect(readReactNativeSource('Network/RCTNetworking.mm')).toContain(
      '@selector(handlerPriority)',
    );
  });

  it('leaves its own HTTP handler at the default priority', () => {
    expect(
      readReactNativeSource('Network/RCTHTTPRequestHandler.mm'),
    ).not.toContain('handlerPriority');
  });

  it("makes the HTTP handler its session's delegate", () => {
    expect(readReactNativeSource('Network/RCTHTTPRequestHandler.mm')).toContain(
      'sessionWithConfiguration:configuration delegate:self',
    );
  });
});
