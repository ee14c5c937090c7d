import assert from 'node:assert/strict';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import {
  APP,
  ROOT,
  namesIn,
  readAll,
  readText,
  runOffline,
  scratchFolder
} from './app.js';

const MANIFEST = 'src/main/AndroidManifest.xml';
const MODULE = join(APP, 'modules/fullquiet-phone/android');
const SOCKETS_AND_MICROPHONE = [
  'react-native-live-audio-stream',
  'react-native-udp'
];

// In a copy, to leave alone any native projects that a developer has.
const prebuild = () => {
  const copy = scratchFolder();
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  runOffline(['expo', 'prebuild', '--no-install'], copy);
  return { android: join(copy, 'android'), ios: join(copy, 'ios') };
};

const autolink = platform => {
  const ask = command =>
    JSON.parse(
      runOffline([
        'expo-modules-autolinking',
        command,
        '-p',
        platform,
        '--json'
      ])
    );
  const { modules } = ask('resolve');
  const libraries = Object.values(ask('react-native-config').dependencies);
  return {
    modules,
    libraries,
    ours: modules.find(({ packageName }) => packageName === 'fullquiet-phone'),
    forVoice: libraries
      .map(({ name }) => name)
      .filter(name => /udp|audio/.test(name))
      .sort()
  };
};

const { android, ios } = prebuild();
const linked = { android: autolink('android'), ios: autolink('ios') };
const appManifest = readText(android, 'app', MANIFEST);

// Gradle merges the libraries' manifests into the app's. Those that it fetches
// from Maven are not here to read.
const libraryManifests = ({ modules, libraries }) =>
  [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...libraries.map(({ platforms }) => platforms.android)
  ]
    .map(({ sourceDir }) => join(sourceDir, MANIFEST))
    .filter(existsSync)
    .map(path => readText(path));

const plistValues = key => {
  const value = `<key>${key}</key>\\s*(<array>.*?</array>|<string>.*?</string>)`;
  const [found = ''] =
    readText(ios, 'Fullquiet/Info.plist').match(new RegExp(value, 's')) ?? [];
  return namesIn(found, /<string>(.*?)</g);
};

test('Android links our module, its hooks and the voice libraries', () => {
  const [{ modules, packages }] = linked.android.ours.projects;

  assert.equal(modules[0].classifier, 'org.fullquiet.phone.PhoneModule');
  assert.deepEqual(packages, ['org.fullquiet.phone.PhonePackage']);
  assert.deepEqual(linked.android.forVoice, SOCKETS_AND_MICROPHONE);
});

test('iOS links our module and the voice libraries', () => {
  assert.equal(linked.ios.ours.modules[0].class, 'PhoneModule');
  assert.deepEqual(linked.ios.forVoice, [
    'react-native-audio-api',
    ...SOCKETS_AND_MICROPHONE
  ]);
});

test('Android asks for these permissions and no others', () => {
  const manifests = [appManifest, ...libraryManifests(linked.android)].join();
  const asked = namesIn(manifests, /<uses-permission[^>]*\.(\w+)"/g);
  const blocked = namesIn(appManifest, /\.(\w+)" tools:node="remove"/g);

  assert.deepEqual(
    asked.filter(name => !blocked.includes(name)),
    [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      // expo-task-manager's jobs are persisted, which throws without this.
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK'
    ]
  );
});

test('each Android service and receiver is declared, and closed to other apps', () => {
  const kotlin = readAll(MODULE, 'src/**/*.kt').join('\n');
  const declarations = {
    CallService: /exported="false"[^>]*Type="mediaPlayback\|microphone"/,
    KeyService: /permission="android.permission.BIND_ACCESSIBILITY_SERVICE"/,
    StatusActionReceiver: /exported="false"/
  };

  for (const [name, { source }] of Object.entries(declarations)) {
    assert.match(kotlin, new RegExp(`^class ${name} :`, 'm'));
    assert.match(
      readText(MODULE, MANIFEST),
      new RegExp(`"\\.${name}"[^>]*${source}`)
    );
  }
});

test('the Android app has no backups, a status icon and 32-bit code', () => {
  assert.match(appManifest, /allowBackup="false"/);
  assert.match(appManifest, /dataExtractionRules="@xml\/secure_store/);
  assert.ok(
    existsSync(
      join(android, 'app/src/main/res/drawable-mdpi/notification_icon.png')
    )
  );
  assert.match(
    readText(android, 'gradle.properties'),
    /^reactNativeArchitectures=.*armeabi-v7a/m
  );
});

test('the iOS app explains what it asks for, and asks for no more', () => {
  const explained = namesIn(
    readText(ios, 'Fullquiet/Info.plist'),
    /<key>(\w+UsageDescription)/g
  );

  assert.deepEqual(explained, [
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription'
  ]);
  for (const key of explained) assert.match(plistValues(key)[0], /^Fullquiet /);
  assert.deepEqual(plistValues('UIBackgroundModes'), ['audio']);
  assert.doesNotMatch(
    readText(ios, 'Fullquiet/Fullquiet.entitlements'),
    /<key>/
  );
});

test('the iOS app turns every way, and follows dark mode', () => {
  assert.equal(plistValues('UISupportedInterfaceOrientations').length, 4);
  assert.deepEqual(plistValues('UIUserInterfaceStyle'), ['Automatic']);
});
