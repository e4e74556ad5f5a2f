export { createHealthConnectSource as createHealthSource } from './health/healthConnect';
