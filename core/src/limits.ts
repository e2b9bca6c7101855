/** Text lengths, in Unicode code points after trimming. */
export const USERNAME_LENGTH = { min: 3, max: 20 } as const;
export const DESCRIPTION_LENGTH = { min: 10, max: 500 } as const;
export const NOTE_LENGTH = { min: 0, max: 500 } as const;
export const GUILD_NAME_LENGTH = { min: 3, max: 30 } as const;

export const SIGN_IN_CODE = { digits: 6, lifeMinutes: 10, attempts: 5 } as const;

export const DUPLICATE_RADIUS_M = 25;
export const FAR_FROM_SPOT_M = 200;
export const NEARBY_RADIUS_M = 5000;
export const COASTAL_WATERS_M = 50_000;

export const EDIT_WINDOW_HOURS = 24;
export const UNKNOWN_AFTER_DAYS = 90;
export const LONGEST_WAIT_DAYS = 365;

export const PHOTO = { maxEdgePx: 1600, maxBytes: 2 * 1024 * 1024, maxPixels: 25_000_000 } as const;

export const PAGE_SIZE = 50;
export const MAX_MAP_ITEMS = 300;
export const MONTHS_SHOWN = 6;
export const RANKING_SIZE = 50;
export const GUILD_SEATS = 7;
export const FLAGS_TO_HIDE = 3;
