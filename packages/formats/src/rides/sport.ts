import { UserFacingError } from '@cycling/core/errors';
import type { RideType } from '@cycling/core/rides/streams';

export type Sport =
  /** `rideType` is null when only the presence of positions can decide it. */
  | { readonly isCycling: true; readonly rideType: RideType | null }
  | { readonly isCycling: false; readonly name: string };

const MAX_NAME_LENGTH = 40;
const CYCLING_PATTERN = /cycl|cicl|bik(e|ing)|bici|ride|spin|mtb|vtt|v[eé]lo|gravel|radfahr|fiets/;
const OTHER_RIDING_PATTERN = /motor|horse|ski|snow/;
const OTHER_SPORT_PATTERN =
  /run|jog|walk|hik(e|ing)|swim|row|skat|kayak|canoe|paddl|surf|sail|golf|yoga|strength|weight|elliptical|driving|lauf|wander|course à pied/;

export function createOtherSport(name: string): Sport {
  const words = name.slice(0, MAX_NAME_LENGTH).replace(/([a-z])([A-Z])|_/g, '$1 $2');
  return { isCycling: false, name: words.toLowerCase() };
}

/** Classifies free text such as "VirtualRide" or "trail_running". Null if it names no known sport. */
export function parseSport(name: string): Sport | null {
  const text = name.slice(0, MAX_NAME_LENGTH).toLowerCase();
  if (OTHER_RIDING_PATTERN.test(text)) return createOtherSport(name);
  if (!CYCLING_PATTERN.test(text))
    return OTHER_SPORT_PATTERN.test(text) ? createOtherSport(name) : null;
  if (text.includes('spin')) return { isCycling: true, rideType: 'spin' };
  return { isCycling: true, rideType: /virtu|indoor|trainer/.test(text) ? 'indoor' : null };
}

export function createOtherSportError(name: string): UserFacingError {
  return new UserFacingError(
    `sport must be cycling, received ${name}`,
    `This is not a ride: its sport is ${name}.`,
  );
}
