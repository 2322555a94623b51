import { basename } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { ADAPTER_PATHS, findInFiles, listProjectFiles, readProjectFile } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const KOTLIN_PATHS = listProjectFiles(MAIN_DIRECTORY, /\.kt$/);
const RESOURCE_PATHS = listProjectFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/);

/** The permission that each use of an Android API or a library needs. */
const PERMISSIONS_BY_USE = {
  'startForeground(': 'FOREGROUND_SERVICE',
  'newWakeLock(': 'WAKE_LOCK',
  ACTION_BOOT_COMPLETED: 'RECEIVE_BOOT_COMPLETED',
  ACTION_REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: 'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'canScheduleExactAlarms(': 'SCHEDULE_EXACT_ALARM',
  VibrationEffect: 'VIBRATE',
  LOCAL_NETWORK_PERMISSION: 'ACCESS_LOCAL_NETWORK',
  'requestNetwork(': 'CHANGE_NETWORK_STATE',
  fullScreenAction: 'USE_FULL_SCREEN_INTENT',
  'requestNotifications(': 'POST_NOTIFICATIONS',
  'react-native-incall-manager': 'MODIFY_AUDIO_SETTINGS',
  'react-native-webrtc': 'ACCESS_NETWORK_STATE',
  'ACCESS_CONTROL.BIOMETRY': 'USE_BIOMETRIC',
};

const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['activity', 'service', 'receiver'].includes(name),
}).parse(readProjectFile(MANIFEST_PATH));
const { application } = manifest;
const declaredPermissions = manifest['uses-permission'].map(({ name }) =>
  name.replace('android.permission.', ''),
);
const connectionService = application.service.find(({ name }) =>
  name.endsWith('AlarmConnectionService'),
);

it('declares each runtime permission that an adapter requests', () => {
  const requestedPermissions = findInFiles(ADAPTER_PATHS, /\bANDROID\.([A-Z_]+)/g);

  expect(declaredPermissions).toEqual(expect.arrayContaining(requestedPermissions));
});

it('declares the permission of each API that the code uses', () => {
  const code = [...KOTLIN_PATHS, ...ADAPTER_PATHS].map(readProjectFile).join('\n');
  const requiredPermissions = Object.entries(PERMISSIONS_BY_USE).flatMap(([use, permission]) =>
    code.includes(use) ? permission : [],
  );

  expect(declaredPermissions).toEqual(expect.arrayContaining(requiredPermissions));
});

it('declares the permission of each foreground service type', () => {
  const types = findInFiles(KOTLIN_PATHS, /FOREGROUND_SERVICE_TYPE_([A-Z_]+)/g);

  expect(declaredPermissions).toEqual(
    expect.arrayContaining(types.map(type => `FOREGROUND_SERVICE_${type}`)),
  );
});

it('the connection service has no time-limited type', () => {
  expect(connectionService.foregroundServiceType).toBe('specialUse|location|microphone');
  expect(connectionService.property.name).toBe('android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
});

it('the alarm player uses the alarm stream', () => {
  const usages = findInFiles(
    KOTLIN_PATHS,
    /val ALARM_ATTRIBUTES[^]*?AudioAttributes\.(USAGE_\w+)/g,
  );

  expect(usages).toEqual(['USAGE_ALARM']);
});

it('addresses sounds by name', () => {
  expect(KOTLIN_PATHS.map(readProjectFile).join('\n')).not.toContain('R.raw.');
});

it('does not shrink resources, which would remove the sounds from a release build', () => {
  expect(findInFiles(['android/app/build.gradle'], /shrinkResources (\w+)/g)).toEqual(['false']);
});

it('names each sound so that it is a valid raw resource', () => {
  for (const path of listProjectFiles('assets/sounds', /./))
    expect(basename(path)).toMatch(/^[a-z][a-z0-9_]*\.wav$/);
});

it('restarts the service after a reboot and an update', () => {
  expect(application.receiver[0]['intent-filter'].action.map(({ name }) => name)).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
  ]);
});

it('has a Kotlin class for each component of the manifest', () => {
  const components = [
    application,
    ...application.activity,
    ...application.service,
    ...application.receiver,
  ];
  const expectedPaths = components.map(
    ({ name }) => `${MAIN_DIRECTORY}/java/com/klaxa${name.replaceAll('.', '/')}.kt`,
  );

  expect(KOTLIN_PATHS).toEqual(expect.arrayContaining(expectedPaths));
});

it('shows only the unexported full-screen intent target above the keyguard', () => {
  const [className] = findInFiles(ADAPTER_PATHS, /LOCK_SCREEN_ACTIVITY = 'com\.klaxa(.+)'/g);

  expect(application.activity.filter(activity => activity.showWhenLocked)).toMatchObject([
    { name: className, exported: 'false' },
  ]);
});

it('registers in JS each component and task that Kotlin starts', () => {
  const kotlinNames = findInFiles(
    KOTLIN_PATHS,
    /(?:getMainComponentName\(\): String|TASK_KEY) = "(\w+)"/g,
  );
  const jsNames = findInFiles(
    ['src/app/registerApp.tsx', ...ADAPTER_PATHS],
    /(?:COMPONENT_NAME|TASK_KEY) = '(\w+)'/g,
  );

  expect(kotlinNames.sort()).toEqual(jsNames.sort());
});

it('has each resource that the manifest, other resources and the code refer to', () => {
  // The resources whose names start with abc_ belong to AppCompat.
  const references = [
    ...findInFiles(
      [MANIFEST_PATH, ...RESOURCE_PATHS],
      /[">]@(?:color|drawable|mipmap|string|style|xml)\/(?!abc_)(\w+)/g,
    ),
    ...findInFiles(KOTLIN_PATHS, /\bR\.\w+\.(\w+)/g),
    ...findInFiles(ADAPTER_PATHS, /smallIcon: '(\w+)'/g),
  ];
  const resources = [
    ...RESOURCE_PATHS.map(path => basename(path, '.xml')),
    ...findInFiles(RESOURCE_PATHS, /<(?:color|string|style) name="(\w+)"/g),
  ];

  expect(resources).toEqual(expect.arrayContaining(references));
});

it('turns backups off', () => {
  expect(application.allowBackup).toBe('false');
});
