import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FONT_SOURCES } from '../scripts/fontSources';

const ROOT = join(__dirname, '..');
const EXPO = join(ROOT, 'node_modules/expo/bin/cli');
const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (...parts) => readFileSync(join(...parts), 'utf8');

function iosFile(name) {
  const paths = readdirSync(join(scratch, 'ios')).map((folder) => join(scratch, 'ios', folder, name));
  return read(paths.find(existsSync));
}

/** The permissions that a manifest asks for, and those that it strikes from the merged manifest. */
function permissionsOf(xml) {
  const tags = xml.match(/<uses-permission[^>]*>/g) ?? [];
  const names = (removes) =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === removes)
      .map((tag) => /android:name="([^"]+)"/.exec(tag)[1]);
  return { asked: names(false), struck: names(true) };
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(ROOT, name), join(scratch, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction');
  execFileSync(process.execPath, [EXPO, 'prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180000);

afterAll(() => rmSync(scratch, { recursive: true }));

test('an Android release strikes every permission that the app or a library asks for', () => {
  const packages = Object.keys(JSON.parse(read(ROOT, 'package-lock.json')).packages);
  const libraries = packages
    .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const own = ['main', 'release'].map((build) =>
    permissionsOf(read(scratch, 'android/app/src', build, 'AndroidManifest.xml')),
  );
  const asked = [...own, ...libraries.map((path) => permissionsOf(read(path)))].flatMap(
    (manifest) => manifest.asked,
  );
  expect(asked).toContain('android.permission.VIBRATE');
  expect(own.flatMap(({ struck }) => struck)).toEqual(expect.arrayContaining(asked));
  expect(own[0].asked).toEqual(['android.permission.INTERNET']);
});

test('Android backup and device transfer are off', () => {
  const manifest = read(scratch, 'android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  const rules = /android:dataExtractionRules="@(xml\/\w+)"/.exec(manifest)[1];
  expect(read(scratch, 'android/app/src/main/res', `${rules}.xml`)).toMatch(
    /<device-transfer>[^]*<exclude domain="database"/,
  );
});

test('iOS has no usage descriptions', () => {
  const plist = iosFile('Info.plist');
  expect(plist).toContain('Gas Plant Calc');
  expect(plist).not.toMatch(/UsageDescription/);
});

test('neither phone lays the app out right to left', () => {
  expect(read(scratch, 'android/app/src/main/AndroidManifest.xml')).toContain('android:supportsRtl="false"');
  // iOS mirrors an app only when it declares a right-to-left language.
  expect(iosFile('Info.plist')).not.toContain('CFBundleLocalizations');
  expect(iosFile('project.pbxproj')).toMatch(/knownRegions = \(\s*en,\s*Base,\s*\)/);
});

test('a change of theme does not restart the Android activity', () => {
  expect(read(scratch, 'android/app/src/main/AndroidManifest.xml')).toMatch(
    /android:configChanges="[^"]*uiMode/,
  );
});

test('both phones embed every font', () => {
  const files = FONT_SOURCES.map(({ family }) => `${family}.ttf`).sort();
  expect(readdirSync(join(scratch, 'android/app/src/main/assets/fonts')).sort()).toEqual(files);
  expect(
    iosFile('Info.plist')
      .match(/[\w-]+\.ttf/g)
      .sort(),
  ).toEqual(files);
  for (const file of files) expect(iosFile('project.pbxproj')).toContain(`${file} in Resources`);
});
