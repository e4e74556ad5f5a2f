/** A stand-in for @kingstinct/react-native-healthkit, with the raw values of HealthKit's enums. */

interface StoredSample {
  readonly identifier: string;
  readonly uuid: string;
  readonly startDate: Date;
  readonly endDate: Date;
  readonly unit?: string;
  readonly metadata?: object;
  /** The one-minute means inside a condensed series. */
  readonly series?: readonly number[];
  readonly [field: string]: unknown;
}

interface QueryOptions {
  readonly filter: { readonly date: { readonly startDate: Date; readonly endDate?: Date } };
  readonly limit: number;
  readonly anchor?: string;
  readonly unit?: string;
}

export const healthKitStore = {
  /** In order of change. An anchor is an index here. */
  log: [] as StoredSample[],
  requestedTypes: new Set<string>(),
  isLocked: false,
  /** The next query fails, although protected data is available. */
  isReopening: false,
  reset(): void {
    Object.assign(this, { log: [], requestedTypes: new Set(), isLocked: false });
  },
  addSample(sample: StoredSample): void {
    this.log.push({ metadata: {}, sourceRevision: { source: { name: 'Oura' } }, ...sample });
  },
  deleteSample(uuid: string): void {
    const index = this.log.findIndex((sample) => sample.uuid === uuid);
    const sample = this.log[index]!;
    this.log[index] = { ...sample, identifier: '' };
    this.log.push({ ...sample, isDeleted: true });
  },
};

async function queryWithAnchor(
  identifier: string,
  { filter: { date }, limit, anchor = '0', unit }: QueryOptions,
): Promise<{ samples: StoredSample[]; deletedSamples: { uuid: string }[]; newAnchor: string }> {
  const { log, requestedTypes, isLocked, isReopening } = healthKitStore;
  healthKitStore.isReopening = false;
  if (isLocked || isReopening) throw new Error('Protected health data is inaccessible');
  if (!requestedTypes.has(identifier))
    throw new Error(`Authorization not determined for ${identifier}`);
  const matches: StoredSample[] = [];
  let index = Number(anchor);
  for (; index < log.length && matches.length < (limit || Infinity); index++) {
    const entry = log[index]!;
    const isInRange =
      entry.endDate >= date.startDate && (!date.endDate || entry.startDate < date.endDate);
    if (entry.identifier !== identifier || !(isInRange || entry.isDeleted)) continue;
    if (entry.unit !== unit) throw new Error(`unit must be ${entry.unit}, received ${unit}`);
    matches.push(entry);
  }
  return {
    samples: matches.filter(({ isDeleted }) => !isDeleted),
    deletedSamples: matches.filter(({ isDeleted }) => isDeleted).map(({ uuid }) => ({ uuid })),
    newAnchor: String(index),
  };
}

export const healthKitLibrary = {
  AuthorizationRequestStatus: { unnecessary: 2 },
  AuthorizationStatus: { sharingAuthorized: 2 },
  CategoryValueSleepAnalysis: {
    asleepUnspecified: 1,
    awake: 2,
    asleepCore: 3,
    asleepDeep: 4,
    asleepREM: 5,
  },
  WorkoutActivityType: { cycling: 13 },
  WorkoutEventType: { pause: 1, resume: 2, motionPaused: 5, motionResumed: 6 },
  isHealthDataAvailable: (): boolean => true,
  /** As on iOS 26. */
  isObjectTypeAvailable: (identifier: string): boolean => !identifier.endsWith('RMSSD'),
  isProtectedDataAvailableAsync: async (): Promise<boolean> => !healthKitStore.isLocked,
  async requestAuthorization({
    toRead,
    toShare,
  }: Record<'toRead' | 'toShare', string[]>): Promise<boolean> {
    healthKitStore.requestedTypes = new Set([...toRead, ...toShare]);
    return true;
  },
  getRequestStatusForAuthorization: async ({ toRead }: { toRead: string[] }): Promise<number> =>
    toRead.every((identifier) => healthKitStore.requestedTypes.has(identifier)) ? 2 : 1,
  authorizationStatusFor: (identifier: string): number =>
    healthKitStore.requestedTypes.has(identifier) ? 2 : 0,
  queryCategorySamplesWithAnchor: queryWithAnchor,
  queryQuantitySamplesWithAnchor: queryWithAnchor,
  async queryWorkoutSamplesWithAnchor(options: QueryOptions): Promise<object> {
    const { samples, ...response } = await queryWithAnchor('HKWorkoutTypeIdentifier', options);
    return { ...response, workouts: samples.map((sample) => ({ toJSON: () => sample })) };
  },
  queryWorkoutSamples: async (options: QueryOptions): Promise<object[]> =>
    (await queryWithAnchor('HKWorkoutTypeIdentifier', options)).samples,
  async queryStatisticsCollectionForQuantity(
    ...[, , anchorDate, , { filter }]: [
      string,
      string[],
      Date,
      object,
      { filter: { uuid: string } },
    ]
  ): Promise<object[]> {
    const { series = [], unit } = healthKitStore.log.find(({ uuid }) => uuid === filter.uuid)!;
    return series.map((quantity, minuteIndex) => ({
      startDate: new Date(anchorDate.getTime() + 60_000 * minuteIndex),
      averageQuantity: { quantity, unit },
    }));
  },
  async saveWorkoutSample(
    workoutActivityType: number,
    quantities: { quantityType: string }[],
    startDate: Date,
    endDate: Date,
    _totals: unknown,
    metadata: object,
  ): Promise<void> {
    for (const { quantityType, ...fields } of [
      { quantityType: 'HKWorkoutTypeIdentifier', workoutActivityType },
      ...quantities,
    ])
      healthKitStore.addSample({
        ...fields,
        identifier: quantityType,
        uuid: crypto.randomUUID(),
        startDate,
        endDate,
        metadata,
      });
  },
};
