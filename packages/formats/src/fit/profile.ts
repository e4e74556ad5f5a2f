/** The numbers of the FIT profile's messages and fields that rides use. */
export const MESSAGE = {
  fileId: 0,
  sport: 12,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  activity: 34,
};

export const TIMESTAMP_FIELD = 253;
export const MESSAGE_INDEX_FIELD = 254;
export const FILE_ID_FIELD = { type: 0, manufacturer: 1, product: 2, timeCreated: 4 };
export const SPORT_FIELD = { sport: 0, subSport: 1 };
export const EVENT_FIELD = { event: 0, eventType: 1 };
export const ACTIVITY_FIELD = { timerTime: 0, sessionCount: 1, localTimestamp: 5 };
/** Common to lap and session messages. */
export const SUMMARY_FIELD = { startTime: 2, elapsedTime: 7, timerTime: 8, distance: 9 };
export const SESSION_FIELD = { sport: 5, subSport: 6, firstLapIndex: 25, lapCount: 26 };
export const RECORD_FIELD = {
  latitude: 0,
  longitude: 1,
  altitude: 2,
  heartRate: 3,
  cadence: 4,
  distance: 5,
  speed: 6,
  power: 7,
  enhancedSpeed: 73,
  enhancedAltitude: 78,
};

export const FILE_TYPE = { activity: 4, course: 6 };
export const TIMER_EVENT = 0;
export const EVENT_TYPE = { start: 0, stop: 1, stopAll: 4, stopDisable: 8, stopDisableAll: 9 };
export const SPORT = { generic: 0, cycling: 2, multisport: 18, eBiking: 21, all: 254 };
export const SUB_SPORT = { generic: 0, spin: 5, indoorCycling: 6, road: 7, virtualActivity: 58 };

/** FIT timestamps count seconds from this instant. */
export const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
export const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
export const ALTITUDE_SCALE = 5;
export const ALTITUDE_OFFSET_M = 500;
export const DISTANCE_SCALE = 100;
export const SPEED_SCALE = 1000;
