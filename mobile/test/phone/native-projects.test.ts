// The native projects cannot be compiled here, so this checks what a compiler would trip on first.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const at = (...parts) => path.join(__dirname, '../..', ...parts);
const read = file => readFileSync(at(file), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

const PACKAGE_PATH = /"((?:\.\.\/)+node_modules\/[^"]+)"/g;
const FONT_FILE = /Inter_\d+(\w+)\.ttf"/g;
const XCODE_PROJECT = 'ios/Lookbook.xcodeproj/project.pbxproj';

test.each([
  ['android/build.gradle', ['android']],
  ['android/app/build.gradle', ['android/app']],
  // The autolinking command runs in the app's folder.
  ['android/settings.gradle', ['android', '.']],
  [XCODE_PROJECT, ['ios']],
])('every package that %s names is installed there', (file, bases) => {
  const named = captures(read(file), PACKAGE_PATH);
  expect(named).not.toEqual([]);
  expect(named.filter(name => !bases.some(base => existsSync(at(base, name))))).toEqual([]);
});

test('Gradle bundles again when anything that Metro reads has changed', () => {
  const inputs = captures(read('android/app/build.gradle'), /inputs\.\w+\(file\("(.+)"/g);
  expect(inputs.map(input => at('android/app', input))).toEqual(
    ['../core/src', 'src', 'app.json', '../package-lock.json'].map(input => at(input)),
  );
});

test('the Xcode project refers only to objects and files that exist', () => {
  const project = read(XCODE_PROJECT);
  const defined = captures(project, /^\t\t([0-9A-F]{24}) /gm);
  expect(new Set(captures(project, /\b([0-9A-F]{24})\b/g))).toEqual(new Set(defined));
  const files = captures(project, /= (Lookbook\/[^;]+);/g);
  expect(files.filter(file => !existsSync(at('ios', file)))).toEqual([]);
});

test('the scene delegate that iOS is told to start is compiled into the app', () => {
  const [name] = captures(read('ios/Lookbook/Info.plist'), /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  expect(read(`ios/Lookbook/${name}.swift`)).toMatch(`class ${name}: UIResponder, UIWindowScene`);
  expect(read(XCODE_PROJECT)).toContain(`/* ${name}.swift in Sources */,`);
});

test('the Podfile mends only pods that are installed', () => {
  const pods = captures(read('ios/Podfile'), /^ {2}'([\w-]+)' => %w/gm);
  const podspecs = Object.keys(JSON.parse(read('package.json')).dependencies)
    .filter(name => name.includes('react-native'))
    .map(name => at('../node_modules', name))
    .flatMap(folder => readdirSync(folder));
  expect(pods).not.toEqual([]);
  expect(pods.filter(pod => !podspecs.includes(`${pod}.podspec`))).toEqual([]);
});

test('both platforms bundle the same four weights of Inter', () => {
  const weights = ['Regular', 'Medium', 'SemiBold', 'Bold'];
  expect(captures(read('android/app/build.gradle'), FONT_FILE)).toEqual(weights);
  expect(captures(read(XCODE_PROJECT), FONT_FILE)).toEqual(weights);
  expect(captures(read('ios/Lookbook/Info.plist'), /Inter_\d+(\w+)\.ttf/g)).toEqual(weights);
});

test.each([
  'Camera',
  'PhotoLibrary',
  'LocationWhenInUse',
  'LocationAlwaysAndWhenInUse',
  'LocalNetwork',
])('iOS says why it asks for %s', permission => {
  const reason = new RegExp(`NS${permission}UsageDescription</key>\\s*<string>\\w`);
  expect(read('ios/Lookbook/Info.plist')).toMatch(reason);
});

test('Android asks only for the network, a coarse position and to notify', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(captures(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
});

test("Gradle's tool versions agree with the libraries'", () => {
  const gradle = read('android/build.gradle');
  const [kotlin] = captures(
    read('../node_modules/react-native/gradle/libs.versions.toml'),
    /^kotlin = "(.+)"/gm,
  );
  const { android } = JSON.parse(
    read('../node_modules/@react-native-firebase/app/package.json'),
  ).sdkVersions;
  expect(gradle).toContain(`kotlinVersion = "${kotlin}"`);
  expect(gradle).toContain(`kspVersion = "${kotlin}-`);
  expect(gradle).toContain(`google-services:${android.gmsGoogleServicesGradle}"`);
  expect(gradle).toContain(`crashlytics-gradle:${android.firebaseCrashlyticsGradle}"`);
});

test.each([
  [[], { android: null, ios: null }],
  [['google-services.json'], { ios: null }],
  [['google-services.json', 'GoogleService-Info.plist'], {}],
])('with the config files %j, Firebase is left out of %j', (files, platforms) => {
  jest.resetModules();
  jest.doMock('node:fs', () => ({ existsSync: file => files.includes(path.basename(file)) }));
  const { dependencies } = require('../../react-native.config');
  jest.dontMock('node:fs');
  expect(dependencies['@react-native-firebase/app']).toEqual({ platforms });
  expect(dependencies['@react-native-firebase/crashlytics']).toEqual({ platforms });
});
