import { z } from 'zod';

export function getApiUrl(): string {
  return z
    .url(
      `EXPO_PUBLIC_API_URL must be the server's URL, received ${process.env.EXPO_PUBLIC_API_URL}`,
    )
    .parse(process.env.EXPO_PUBLIC_API_URL);
}
