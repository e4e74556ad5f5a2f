/** 16-bit UUIDs assigned by the Bluetooth SIG. */
export interface GattCharacteristic {
  readonly serviceUuid: number;
  readonly uuid: number;
}

export const HEART_RATE_MEASUREMENT: GattCharacteristic = { serviceUuid: 0x180d, uuid: 0x2a37 };
export const CYCLING_POWER_MEASUREMENT: GattCharacteristic = { serviceUuid: 0x1818, uuid: 0x2a63 };
export const CSC_MEASUREMENT: GattCharacteristic = { serviceUuid: 0x1816, uuid: 0x2a5b };
export const INDOOR_BIKE_DATA: GattCharacteristic = { serviceUuid: 0x1826, uuid: 0x2ad2 };
export const FTMS_CONTROL_POINT: GattCharacteristic = { serviceUuid: 0x1826, uuid: 0x2ad9 };
export const BATTERY_LEVEL: GattCharacteristic = { serviceUuid: 0x180f, uuid: 0x2a19 };

/** In order of preference, where one sensor reports a metric through several. */
export const MEASUREMENT_CHARACTERISTICS = [
  HEART_RATE_MEASUREMENT,
  INDOOR_BIKE_DATA,
  CYCLING_POWER_MEASUREMENT,
  CSC_MEASUREMENT,
];

export const SENSOR_SERVICE_UUIDS = MEASUREMENT_CHARACTERISTICS.map(
  ({ serviceUuid }) => serviceUuid,
);

/** The resolution of RR intervals and event times, except the wheel time of Cycling Power. */
export const TICKS_PER_SEC = 1024;
