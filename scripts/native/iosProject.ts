import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

type PropertyList = Record<string, unknown>;

interface Target {
  readonly settings: Record<string, string | undefined>;
  readonly info: PropertyList;
  readonly entitlements: PropertyList;
  /** File names, such as CyclingWatch.app, sorted. */
  readonly embeddedProducts: readonly string[];
}

type CopyPhases = Record<string, { readonly files: readonly { readonly comment: string }[] }>;

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const WIDGET_EXTENSION = { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' };
const BACKGROUND_MODES = ['audio', 'bluetooth-central', 'bluetooth-peripheral', 'location'];
const HEALTH_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];
const APP_INFO_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSSupportsLiveActivities',
  'NSSupportsLiveActivitiesFrequentUpdates',
];

function readTargets(projectDirectory: string): Target[] {
  const { getPbxproj, getBuildConfigurationForListIdAndName, unquote } = IOSConfig.XcodeUtils;
  const project = getPbxproj(projectDirectory);
  const copyPhases: CopyPhases = project.hash.project.objects.PBXCopyFilesBuildPhase;
  const readPropertyList = (path?: string): PropertyList =>
    path
      ? structuredClone(plist.parse(readFileSync(join(projectDirectory, 'ios', path), 'utf8')))
      : {};
  return IOSConfig.Target.getNativeTargets(project).map(([, target]) => {
    const [, { buildSettings }] = getBuildConfigurationForListIdAndName(project, {
      configurationListId: target.buildConfigurationList,
      buildConfiguration: 'Release',
    });
    const settings = Object.fromEntries(
      Object.entries(buildSettings).map(([key, value]) => [key, unquote(String(value))]),
    );
    return {
      settings,
      info: readPropertyList(settings.INFOPLIST_FILE),
      entitlements: readPropertyList(settings.CODE_SIGN_ENTITLEMENTS),
      embeddedProducts: (target.buildPhases as { value: string }[])
        .flatMap(({ value }) => copyPhases[value]?.files ?? [])
        .map(({ comment }) => comment.replace(/ in .*/, ''))
        .sort(),
    };
  });
}

export function assertIosProject(projectDirectory: string, applicationId: string): void {
  const targets = readTargets(projectDirectory);

  function getTarget(bundleId: string): Target {
    const target = targets.find(({ settings }) => settings.PRODUCT_BUNDLE_IDENTIFIER === bundleId);
    assert.ok(target, `No target has the bundle identifier ${bundleId}`);
    return target;
  }

  const app = getTarget(applicationId);
  for (const mode of BACKGROUND_MODES)
    assert.ok(
      (app.info.UIBackgroundModes as string[]).includes(mode),
      `UIBackgroundModes lacks ${mode}`,
    );
  for (const key of APP_INFO_KEYS) assert.ok(app.info[key], `Info.plist lacks ${key}`);
  assert.deepEqual(app.embeddedProducts, ['CyclingWatch.app', 'ExpoWidgetsTarget.appex']);

  const watchApp = getTarget(`${applicationId}.watchkitapp`);
  assert.equal(watchApp.settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, applicationId);
  assert.deepEqual(watchApp.info.WKBackgroundModes, ['workout-processing']);
  assert.deepEqual(watchApp.embeddedProducts, ['CyclingComplications.appex']);

  const widgets = getTarget(`${applicationId}.widgets`);
  const complications = getTarget(`${applicationId}.watchkitapp.complications`);
  for (const { info } of [widgets, complications])
    assert.deepEqual(info.NSExtension, WIDGET_EXTENSION);
  for (const { settings } of [watchApp, complications]) assert.equal(settings.SDKROOT, 'watchos');
  for (const { info, entitlements } of [app, watchApp]) {
    assert.equal(entitlements['com.apple.developer.healthkit'], true);
    for (const key of HEALTH_USAGE_KEYS) assert.ok(info[key], `Info.plist lacks ${key}`);
  }
  for (const { entitlements } of targets)
    assert.deepEqual(entitlements[APP_GROUPS_KEY], [`group.${applicationId}`]);
}
