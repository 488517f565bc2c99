import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';
import { CLOUDS } from '../../src/config/clouds';
import { APP_DIRECTORY, listAppFiles, readText } from './iosFiles';

const MICROSOFT_ROOT_COUNT = 7;

const infoPlist = parsePlist(readText(`${APP_DIRECTORY}/Info.plist`));
const pinnedDomains = infoPlist.NSAppTransportSecurity.NSPinnedDomains;
const [target] = XcodeProject.open('ios/RoleActivation.xcodeproj/project.pbxproj').rootObject.props
  .targets;

function listBuildPhasePaths(buildPhase) {
  return buildPhase.props.files
    .map((file) => path.relative('.', file.props.fileRef.getRealPath()))
    .sort();
}

test('the target compiles every native source', () => {
  expect(listBuildPhasePaths(target.getSourcesBuildPhase())).toEqual(
    listAppFiles(/\.(swift|mm)$/).sort(),
  );
});

test('the target copies every resource', () => {
  expect(listBuildPhasePaths(target.getResourcesBuildPhase())).toEqual(
    listAppFiles(/\.(storyboard|xcassets|xcprivacy)$/).sort(),
  );
});

test('every configuration builds the Swift module that the adapter imports', () => {
  const configurations = target.props.buildConfigurationList.props.buildConfigurations;

  expect(configurations.map(({ props }) => props.buildSettings.PRODUCT_MODULE_NAME)).toEqual([
    'RoleActivation',
    'RoleActivation',
  ]);
});

test.each(['NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  'Info.plist has %s',
  (key) => {
    expect(infoPlist[key]).toMatch(/\w+/);
  },
);

test('exactly the hosts in the cloud table are pinned', () => {
  const expectedHosts = Object.values(CLOUDS).flatMap((cloud) => [
    cloud.loginHost,
    cloud.graphHost,
  ]);

  expect(new Set(Object.keys(pinnedDomains))).toEqual(new Set(expectedHosts));
});

test('every host is pinned to the same roots', () => {
  const pinLists = Object.values(pinnedDomains).map((domain) => domain.NSPinnedCAIdentities);

  expect(pinLists[0]).toHaveLength(MICROSOFT_ROOT_COUNT);
  expect(pinLists).toEqual(pinLists.map(() => pinLists[0]));
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(parsePlist(readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
