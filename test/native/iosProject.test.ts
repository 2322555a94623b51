import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { FONTS } from '../../src/shared/config';
import {
  ADAPTER_PATHS,
  findInFiles,
  listProjectFiles,
  PROJECT_DIRECTORY,
  readProjectFile,
} from './projectFiles';

/** What react-native-permissions needs for each of its `PERMISSIONS.IOS` constants. */
const PERMISSION_REQUIREMENTS = {
  CAMERA: { handler: 'Camera', usageKey: 'NSCameraUsageDescription' },
  CONTACTS: { handler: 'Contacts', usageKey: 'NSContactsUsageDescription' },
  MICROPHONE: { handler: 'Microphone', usageKey: 'NSMicrophoneUsageDescription' },
  LOCATION_WHEN_IN_USE: {
    handler: 'LocationWhenInUse',
    usageKey: 'NSLocationWhenInUseUsageDescription',
  },
  LOCATION_ALWAYS: {
    handler: 'LocationAlways',
    usageKey: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  },
};

const readPlist = (name: string) => plist.parse(readProjectFile(`ios/Klaxa/${name}`));
const infoPlist = readPlist('Info.plist');
const project = xcode
  .project(join(PROJECT_DIRECTORY, 'ios/Klaxa.xcodeproj/project.pbxproj'))
  .parseSync();
const { objects } = project.hash.project;
const removeQuotes = (value = '') => value.replaceAll('"', '');

/** The paths of the files that the Resources phase copies, relative to the repository. */
function listBundledPaths(): string[] {
  const groups = Object.values(objects.PBXGroup).filter(group => group.children);
  return project.pbxResourcesBuildPhaseObj().files.flatMap(({ value: buildFileId }) => {
    const fileId = objects.PBXBuildFile[buildFileId].fileRef;
    // A localised resource refers to a variant group, not to a file.
    const file = objects.PBXFileReference[fileId];
    const group = groups.find(({ children }) => children.some(child => child.value === fileId));
    return file ? join('ios', removeQuotes(group.path), removeQuotes(file.path)) : [];
  });
}

it.each(findInFiles(ADAPTER_PATHS, /\bIOS\.([A-Z_]+)/g))(
  'has the handler and the usage string for %s',
  name => {
    const { handler, usageKey } = PERMISSION_REQUIREMENTS[name];

    expect(readProjectFile('ios/Podfile')).toContain(`'${handler}',`);
    expect(infoPlist[usageKey]).toMatch(/\w/);
  },
);

it.each([
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('has %s, for a permission that iOS requests implicitly', key => {
  expect(infoPlist[key]).toMatch(/\w/);
});

it('compiles each source file', () => {
  const compiledPaths = project.pbxSourcesBuildPhaseObj().files.map(({ value: buildFileId }) => {
    const { fileRef } = objects.PBXBuildFile[buildFileId];
    return join('ios', removeQuotes(objects.PBXFileReference[fileRef].path));
  });

  expect(compiledPaths.sort()).toEqual(listProjectFiles('ios/Klaxa', /\.(swift|mm)$/).sort());
});

it('bundles each sound and font', () => {
  const assetPaths = [
    ...listProjectFiles('assets/sounds', /./),
    ...listProjectFiles('assets/fonts', /./),
  ];

  expect(listBundledPaths()).toEqual(expect.arrayContaining(assetPaths));
});

it('bundles only files that exist', () => {
  expect(listBundledPaths().filter(path => !existsSync(join(PROJECT_DIRECTORY, path)))).toEqual([]);
});

it('registers each font file', () => {
  const fileNames = listProjectFiles('assets/fonts', /./).map(path => basename(path));

  expect([...infoPlist.UIAppFonts].sort()).toEqual(fileNames.sort());
});

it('has a file for each font that the theme uses', () => {
  const fontNames = infoPlist.UIAppFonts.map(fileName => fileName.replace(/\.\w+$/, ''));

  expect(fontNames).toEqual(expect.arrayContaining(Object.values(FONTS)));
});

it('names a scene delegate that AppDelegate.swift defines', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(readProjectFile('ios/Klaxa/AppDelegate.swift')).toContain(
    `class ${className}: ExpoAppSceneDelegate`,
  );
});

it('declares the background modes for alarms and lone worker monitoring', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location']));
});

it('passes each build setting from the xcconfig through Info.plist and Swift to JS', () => {
  const swiftPaths = ['ios/Klaxa/AppDelegate.swift'];
  const definedSettings = findInFiles(['ios/Klaxa.xcconfig'], /^(\w+) =/gm).map(
    name => `$(${name})`,
  );
  const readSettings = findInFiles(swiftPaths, /readBuildSetting\("(\w+)"\)/g).map(
    key => infoPlist[key],
  );

  expect(readSettings.sort()).toEqual(definedSettings.sort());
  expect(findInFiles(ADAPTER_PATHS, /Settings\.get\('(\w+)'\)/g).sort()).toEqual(
    findInFiles(swiftPaths, /"(\w+)": /g).sort(),
  );
});

it('adds only the critical alerts entitlement with KLAXA_CRITICAL_ALERTS', () => {
  const defaultEntitlements = readPlist('CriticalAlerts-NO.entitlements');

  expect(defaultEntitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  expect(readPlist('CriticalAlerts-YES.entitlements')).toEqual({
    ...defaultEntitlements,
    'com.apple.developer.usernotifications.critical-alerts': true,
  });
});

it('excludes the database and photo directories from backup before JS starts', () => {
  const source = readProjectFile('ios/Klaxa/AppDelegate.swift');
  expect(source).toMatch(/^ +excludeDataFromBackup\(\)$[^]*ExpoReactNativeFactory\(/m);
  expect(source).toMatch(
    /\[\.libraryDirectory, \.documentDirectory\][^]*isExcludedFromBackup = true/,
  );
});
