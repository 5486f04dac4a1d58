import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type AndroidConfig, XML } from 'expo/config-plugins';

const root = join(__dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'native-projects-'));
const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

/** Expo writes the native projects from its bundled template; that takes no SDK and no network. */
function prebuild(name: string, platform: string, developmentBuild: string) {
  const project = join(scratch, name);
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins/withoutDeviceTransfer.ts']) {
    cpSync(join(root, entry), join(project, entry), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '-p', platform],
    {
      cwd: project,
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        DEVELOPMENT_BUILD: developmentBuild,
      },
    },
  );
  return project;
}

type Linked = { modules: { packageName: string }[]; configuration: { buildFromSource: string[] } };

function linkedLibraries(platform: string): Linked {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--json', '-p', platform];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: root, encoding: 'utf8' }));
}

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const readManifest = async (path: string) =>
  (await XML.readXMLAsync({ path }))?.manifest as Manifest | undefined;
const appManifest = (project: string) =>
  readManifest(join(project, 'android/app/src/main/AndroidManifest.xml'));

/** What is left once Gradle has merged the libraries' manifests into the app's. */
async function grantedPermissions(project: string) {
  const packages = new Set([
    ...linkedLibraries('android').modules.map((library) => library.packageName),
    ...Object.keys(require('../package.json').dependencies),
  ]);
  const libraries = [...packages].map((name) =>
    readManifest(join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml')),
  );
  const manifests = await Promise.all([appManifest(project), ...libraries]);
  const entries = manifests
    .flatMap((manifest) => manifest?.['uses-permission'] ?? [])
    .map((entry) => entry.$);
  const removed = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return [...new Set(entries.map((entry) => entry['android:name']))].filter(
    (name) => !removed.includes(name),
  );
}

let release: string;
beforeAll(() => {
  release = prebuild('release', 'all', '');
}, 180_000);
afterAll(() => rmSync(scratch, { recursive: true }));

describe('Android', () => {
  it('asks for no permission', async () => {
    expect(await grantedPermissions(release)).toEqual([]);
  });

  it('asks for the internet alone in a development build', async () => {
    const development = prebuild('development', 'android', '1');
    expect(await grantedPermissions(development)).toEqual(['android.permission.INTERNET']);
  }, 180_000);

  it('keeps its data out of backups and transfers', async () => {
    const application = (await appManifest(release))?.application?.[0];
    expect(application?.$['android:allowBackup']).toBe('false');
    const resource = application?.$['android:dataExtractionRules']?.slice(1);
    const rules = await XML.readXMLAsync({ path: join(release, `android/app/src/main/res/${resource}.xml`) });
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(rules).toHaveProperty(
        ['data-extraction-rules', route],
        [
          {
            exclude: expect.arrayContaining(['root', 'file'].map((domain) => ({ $: { domain, path: '.' } }))),
          },
        ],
      );
    }
  });

  it('is named in Korean, light, and free to turn', async () => {
    const strings = read(release, 'android/app/src/main/res/values/strings.xml');
    expect(strings).toContain('"app_name">서류뚝딱<');
    expect(strings).toMatch(/user_interface_style"[^>]*>light</);
    const activity = (await appManifest(release))?.application?.[0]?.activity?.[0];
    expect(activity?.$['android:screenOrientation']).toBe('unspecified');
  });

  it('has an adaptive icon and a splash screen in the page colour', () => {
    const resources = join(release, 'android/app/src/main/res');
    expect(read(resources, 'mipmap-anydpi-v26/ic_launcher.xml')).toMatch(/<foreground[^]*<monochrome/);
    expect(read(resources, 'values/colors.xml')).toContain('"splashscreen_background">#F6F6F4<');
    expect(readdirSync(join(resources, 'drawable-xxhdpi'))).toContain('splashscreen_logo.png');
  });
});

describe('iOS', () => {
  const plist = (name: string) => read(release, 'ios/app', name).replace(/>\s+</g, '><');

  it('has no usage string but a Korean one for photos', () => {
    expect(plist('Info.plist').match(/\w+UsageDescription<\/key><string>./g)).toEqual([
      'NSPhotoLibraryUsageDescription</key><string>서',
    ]);
  });

  it.each([
    ['CFBundleDisplayName', '<string>서류뚝딱</string>'],
    ['CFBundleDevelopmentRegion', '<string>ko</string>'],
    ['CFBundleLocalizations', '<array><string>ko</string></array>'],
    ['UIUserInterfaceStyle', '<string>Light</string>'],
    ['UIRequiresFullScreen', '<false/>'],
  ])('sets %s', (key, value) => {
    expect(plist('Info.plist')).toContain(`<key>${key}</key>${value}`);
  });

  it('has a scene manifest, without which a build by Xcode 27 stops at launch', () => {
    const [, delegate] =
      plist('Info.plist').match(
        /UIApplicationSceneManifest<[^]*UIWindowSceneSessionRoleApplication<[^]*UISceneDelegateClassName<\/key><string>[^<]*?(\w+)</,
      ) ?? [];
    expect(delegate).toBe('SceneDelegate');
    expect(read(release, 'ios/app/SceneDelegate.swift')).toContain('class SceneDelegate');
    expect(read(release, 'ios/app.xcodeproj/project.pbxproj')).toContain('SceneDelegate.swift in Sources');
  });

  it('runs on iPhone and iPad in every orientation', () => {
    expect(read(release, 'ios/app.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(plist('Info.plist').match(/<string>UIInterfaceOrientation/g)).toHaveLength(8);
  });

  it('bundles a privacy manifest that collects nothing and gives its reasons', () => {
    const manifest = plist('PrivacyInfo.xcprivacy');
    expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(manifest.match(/(?<=APICategory)\w+/g)).toEqual([
      'FileTimestamp',
      'DiskSpace',
      'SystemBootTime',
      'UserDefaults',
    ]);
    expect(read(release, 'ios/app.xcodeproj/project.pbxproj')).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });
});

describe('patched libraries', () => {
  it('share again after a share that never returned', () => {
    const source = 'node_modules/expo-sharing/android/src/main/java/expo/modules/sharing/SharingModule.kt';
    expect(read(root, source)).not.toContain('SharingInProgressException');
  });

  it('are compiled from source, since a prebuilt copy lacks the patch', () => {
    expect(linkedLibraries('android').configuration.buildFromSource).toContain('expo-sharing');
  });
});
