import { randomUUID } from 'node:crypto';
import type {
  Credentials,
  PlatformUploader,
  RideFile,
  UploadResult,
} from '@cycling/server/platforms/platformUploader';

interface RecordedUpload extends RideFile {
  /** The authorization code that the uploading account connected with. */
  readonly athleteId: string;
}

export interface FakeUploader extends PlatformUploader {
  /** Every accepted call, repeats included. */
  readonly uploads: RecordedUpload[];
  readonly revokedAthleteIds: string[];
  /** By athlete id: the results that the next calls return instead of accepting the file. */
  readonly scriptedResults: Map<string, UploadResult[]>;
}

const getAthleteId = ({ accessToken }: Credentials): string => accessToken.split(':')[0]!;

/** `getSiteUrl` returns the base of the consent and activity pages. */
export function createFakeUploader(
  getSiteUrl = (): string => 'https://platform.test',
): FakeUploader {
  const uploader: FakeUploader = {
    uploads: [],
    revokedAthleteIds: [],
    scriptedResults: new Map(),
    authenticator: {
      method: 'oauth',
      createAuthorizationUrl: ({ state }) => `${getSiteUrl()}/authorize.html?state=${state}`,
      exchangeCode: async (code, scope) => ({
        credentials: { accessToken: `${code}:${randomUUID()}` },
        athleteName: 'Demo athlete',
        canUpload: scope === 'upload',
      }),
    },
    async uploadRide(credentials, file) {
      const athleteId = getAthleteId(credentials);
      const scriptedResult = uploader.scriptedResults.get(athleteId)?.shift();
      if (scriptedResult) return scriptedResult;
      uploader.uploads.push({ ...file, athleteId });
      return { type: 'delivered', activityUrl: `${getSiteUrl()}/activities/${file.rideId}` };
    },
    async revokeCredentials(credentials) {
      uploader.revokedAthleteIds.push(getAthleteId(credentials));
    },
  };
  return uploader;
}
