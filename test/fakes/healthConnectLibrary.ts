/** A stand-in for react-native-health-connect, with the raw values of Health Connect's constants. */

const CHANGE_PAGE_SIZE = 1000;

interface StoredRecord {
  readonly recordType: string;
  readonly time?: string;
  readonly startTime?: string;
  readonly metadata: {
    readonly id?: string;
    readonly clientRecordId?: string;
    readonly dataOrigin?: string;
  };
  readonly [field: string]: unknown;
}

interface Permission {
  readonly accessType: string;
  readonly recordType: string;
}

export const healthConnectStore = {
  records: [] as StoredRecord[],
  changes: [] as { record: StoredRecord; isDeletion: boolean }[],
  permissions: [] as Permission[],
  tokenEpoch: 0,
  appState: { currentState: 'active' },
  reset(): void {
    this.appState.currentState = 'active';
    Object.assign(this, { records: [], changes: [], permissions: [] });
  },
  addRecord(record: StoredRecord): void {
    this.records.push(record);
    this.changes.push({ record, isDeletion: false });
  },
  deleteRecord(id: string): void {
    const index = this.records.findIndex(({ metadata }) => metadata.id === id);
    this.changes.push({ record: this.records.splice(index, 1)[0]!, isDeletion: true });
  },
};

function assertPermission(accessType: string, recordType: string): void {
  const isGranted = healthConnectStore.permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
  if (!isGranted)
    throw new Error(`SecurityException: no ${accessType} permission for ${recordType}`);
}

export const healthConnectLibrary = {
  DeviceType: { TYPE_PHONE: 2 },
  ExerciseSegmentType: { PAUSE: 39 },
  ExerciseType: { BIKING: 8, BIKING_STATIONARY: 9 },
  RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  SleepStageType: { UNKNOWN: 0, SLEEPING: 2, LIGHT: 4, DEEP: 5, REM: 6 },
  getSdkStatus: async (): Promise<number> => 3,
  initialize: async (): Promise<boolean> => true,
  getGrantedPermissions: async (): Promise<Permission[]> => healthConnectStore.permissions,
  requestPermission: async (permissions: Permission[]): Promise<Permission[]> =>
    (healthConnectStore.permissions = permissions),
  async readRecords(
    recordType: string,
    options: {
      timeRangeFilter: Record<'startTime' | 'endTime', string>;
      pageSize: number;
      pageToken?: string;
    },
  ): Promise<object> {
    assertPermission('read', recordType);
    const { timeRangeFilter, pageSize, pageToken = '0' } = options;
    const matches = healthConnectStore.records.filter((record) => {
      const time = (record.time ?? record.startTime)!;
      return (
        record.recordType === recordType &&
        // Only the app's own records have a clientRecordId here.
        (healthConnectStore.appState.currentState === 'active' || record.metadata.clientRecordId) &&
        time >= timeRangeFilter.startTime &&
        time < timeRangeFilter.endTime
      );
    });
    const endIndex = Number(pageToken) + pageSize;
    return {
      records: matches.slice(Number(pageToken), endIndex),
      pageToken: endIndex < matches.length ? String(endIndex) : null,
    };
  },
  async getChanges(request: { changesToken?: string; recordTypes?: string[] }): Promise<object> {
    const { changes, tokenEpoch } = healthConnectStore;
    const { changesToken = `${request.recordTypes?.[0]}:${changes.length}:${tokenEpoch}` } =
      request;
    const [recordType = '', startIndex, epoch] = changesToken.split(':');
    assertPermission('read', recordType);
    const endIndex = Math.min(changes.length, Number(startIndex) + CHANGE_PAGE_SIZE);
    const page = changes
      .slice(Number(startIndex), endIndex)
      .filter(({ record }) => record.recordType === recordType);
    return {
      upsertionChanges: page.filter(({ isDeletion }) => !isDeletion),
      deletionChanges: page
        .filter(({ isDeletion }) => isDeletion)
        .map(({ record }) => ({ recordId: record.metadata.id })),
      nextChangesToken: `${recordType}:${endIndex}:${tokenEpoch}`,
      changesTokenExpired: Number(epoch) !== tokenEpoch,
      hasMore: endIndex < changes.length,
    };
  },
  async insertRecords(records: StoredRecord[]): Promise<void> {
    for (const record of records) {
      if (record.recordType !== records[0]!.recordType)
        throw new Error('All records must have the same type');
      assertPermission('write', record.recordType);
      const id = `${record.recordType} ${record.metadata.clientRecordId ?? crypto.randomUUID()}`;
      healthConnectStore.records = healthConnectStore.records.filter(
        ({ metadata }) => metadata.id !== id,
      );
      healthConnectStore.addRecord({ ...record, metadata: { ...record.metadata, id } });
    }
  },
};
