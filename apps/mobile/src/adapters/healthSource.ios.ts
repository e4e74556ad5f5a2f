export { createHealthKitSource as createHealthSource } from './health/healthKit';
