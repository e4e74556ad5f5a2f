import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { createLocationSource } from './locationSource';

vi.mock('react-native', () => ({ AppState: {} }));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: vi.fn(async () => true),
  hasStartedLocationUpdatesAsync: vi.fn(async () => true),
  startLocationUpdatesAsync: vi.fn(async () => {}),
  stopLocationUpdatesAsync: vi.fn(async () => {}),
}));

const LOCATION = {
  timestamp: 5000,
  coords: {
    latitude: 48,
    longitude: 11,
    altitude: 0,
    altitudeAccuracy: -1,
    accuracy: 5,
    speed: -1,
  },
};
const EXPECTED_FIX = {
  atMs: 5000,
  latitudeDeg: 48,
  longitudeDeg: 11,
  altitudeM: null,
  accuracyM: 5,
  speedMs: -1,
};

function registerSource() {
  const source = createLocationSource();
  const listener = { onFixes: vi.fn(), onDenied: vi.fn() };
  const onRelaunch = vi.fn(() => source.startUpdates(listener));
  source.registerBackgroundTask(onRelaunch);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { source, listener, onRelaunch, taskName, runTask };
}

beforeEach(() => {
  vi.clearAllMocks();
  AppState.currentState = 'active';
});

test('startUpdates starts the defined task with a foreground service and forwards its batches', async () => {
  const { source, listener, onRelaunch, taskName, runTask } = registerSource();
  await source.startUpdates(listener);
  await runTask({ data: { locations: [LOCATION, LOCATION] }, error: null });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
  expect(listener.onFixes).toHaveBeenCalledWith([EXPECTED_FIX, EXPECTED_FIX]);
  expect(onRelaunch).not.toHaveBeenCalled();
});

test('a background relaunch adopts the running updates without restarting the service', async () => {
  AppState.currentState = 'background';
  const { listener, runTask } = registerSource();
  await runTask({ data: { locations: [LOCATION] }, error: null });
  expect(listener.onFixes).toHaveBeenCalledWith([EXPECTED_FIX]);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('stopUpdates waits for a start that is in progress', async () => {
  const { source, listener } = registerSource();
  await Promise.all([source.startUpdates(listener), source.stopUpdates()]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledAfter(
    Location.startLocationUpdatesAsync,
  );
});

test('disabled services reject the start, and a withdrawn permission reaches the listener', async () => {
  const { source, listener, runTask } = registerSource();
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await expect(source.startUpdates(listener)).rejects.toThrow('disabled');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await runTask({ data: null, error: { code: 1, message: 'kCLErrorDenied' } });
  expect(listener.onDenied).toHaveBeenCalledOnce();
  expect(await source.getPermission()).toBe('denied');
});
