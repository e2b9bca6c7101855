import type { Point } from '@tidyround/core';

export interface Position extends Point {
  accuracyM: number;
}

export type PositionResult =
  | { outcome: 'found'; position: Position }
  /** Permission was refused, or has been withdrawn. */
  | { outcome: 'denied' }
  /** Location is switched off, or no fix came in time. */
  | { outcome: 'unavailable' };

export interface LocationService {
  /** Shows the system's prompt if it is still due, and says whether location may be used. */
  requestPermission(): Promise<boolean>;
  /** A fresh fix, never a cached one. Settles within seconds and never rejects. */
  currentPosition(): Promise<PositionResult>;
}
