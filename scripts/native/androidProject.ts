import assert from 'node:assert/strict';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const REQUIRED_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_HEALTH',
  'FOREGROUND_SERVICE_LOCATION',
  'HIGH_SAMPLING_RATE_SENSORS',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'WAKE_LOCK',
  'health.READ_SLEEP',
  'health.WRITE_EXERCISE',
];
const FORBIDDEN_PERMISSIONS = ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'];

/** expo-sqlite stores the records in `file`, and AsyncStorage its values in `database`. */
const BACKUP_EXCLUSIONS = [
  {
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    })),
  },
];

export async function assertAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = join(projectDirectory, 'android/app/src/main');
  const appManifest = await readAndroidManifestAsync(join(mainDirectory, 'AndroidManifest.xml'));
  const permissions = AndroidConfig.Permissions.getPermissions(appManifest);
  const isDeclared = (name: string): boolean => permissions.includes(`android.permission.${name}`);
  assert.deepEqual(REQUIRED_PERMISSIONS.filter(isDeclared), REQUIRED_PERMISSIONS);
  assert.deepEqual(FORBIDDEN_PERMISSIONS.filter(isDeclared), []);

  const application = getMainApplicationOrThrow(appManifest);
  assert.ok(
    application.receiver?.some(({ $ }) => $['android:name'] === '.widget.Training'),
    'The manifest lacks the receiver .widget.Training',
  );
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = await XML.readXMLAsync({
    path: join(mainDirectory, 'res/xml/data_extraction_rules.xml'),
  });
  assert.deepEqual(structuredClone(rules), {
    'data-extraction-rules': {
      'cloud-backup': BACKUP_EXCLUSIONS,
      'device-transfer': BACKUP_EXCLUSIONS,
    },
  });

  // Gradle merges this manifest into the app's.
  const { manifest } = await readAndroidManifestAsync(
    join(projectDirectory, 'modules/ride-service/android/src/main/AndroidManifest.xml'),
  );
  assert.deepEqual(
    { ...manifest.application?.[0]?.service?.[0]?.$ },
    {
      'android:name': 'expo.modules.rideservice.RideService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'health|connectedDevice',
    },
  );
}
