import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

type PropertyList = Record<string, unknown>;

interface Target {
  readonly name: string;
  readonly settings: Record<string, string | undefined>;
  readonly info: PropertyList;
  readonly entitlements: PropertyList;
}

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const WIDGET_EXTENSION = { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' };
const BACKGROUND_MODES = ['audio', 'bluetooth-central', 'bluetooth-peripheral', 'location'];
const HEALTH_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];
const APP_INFO_KEYS = [
  ...HEALTH_USAGE_KEYS,
  'NSBluetoothAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSSupportsLiveActivities',
  'NSSupportsLiveActivitiesFrequentUpdates',
];

function readTargets(projectDirectory: string): Target[] {
  const { getPbxproj, getBuildConfigurationForListIdAndName, unquote } = IOSConfig.XcodeUtils;
  const project = getPbxproj(projectDirectory);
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
      name: unquote(target.name),
      settings,
      info: readPropertyList(settings.INFOPLIST_FILE),
      entitlements: readPropertyList(settings.CODE_SIGN_ENTITLEMENTS),
    };
  });
}

export function assertIosProject(projectDirectory: string, applicationId: string): void {
  const targets = readTargets(projectDirectory);
  const appGroups = [`group.${applicationId}`];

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
  assert.equal(app.entitlements['com.apple.developer.healthkit'], true);
  assert.deepEqual(app.entitlements[APP_GROUPS_KEY], appGroups);

  const widgets = getTarget(`${applicationId}.widgets`);
  assert.deepEqual(widgets.info.NSExtension, WIDGET_EXTENSION);
  assert.deepEqual(widgets.entitlements[APP_GROUPS_KEY], appGroups);
}
