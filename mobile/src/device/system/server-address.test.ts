function addressFor({ serverUrl = '', debug = true, scriptURL = null }) {
  jest.resetModules();
  jest.doMock('../../../app.json', () => ({ serverUrl }));
  require('react-native').NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  globalThis.__DEV__ = debug;
  return require('./server-address').defaultServerUrl;
}

afterEach(() => (globalThis.__DEV__ = true));

test.each([
  [{ serverUrl: 'https://lookbook.example' }, 'https://lookbook.example'],
  [{ scriptURL: 'http://192.168.1.20:8081/index.bundle?platform=ios' }, 'http://192.168.1.20:4000'],
  [{ scriptURL: 'http://[fd00::1]:8081/index.bundle' }, 'http://[fd00::1]:4000'],
  [{ scriptURL: 'file:///main.jsbundle' }, 'http://localhost:4000'],
  [{ debug: false }, ''],
])('with %j the default server is "%s"', (build, address) => {
  expect(addressFor(build)).toBe(address);
});
