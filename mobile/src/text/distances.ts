import { formatCount } from './counts';

/** "12 m", "340 m", "1.2 km", "85 km". */
export function formatDistance(metres: number): string {
  if (metres < 100) return `${Math.round(metres)} m`;
  if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
  return `${metres < 9950 ? (metres / 1000).toFixed(1) : formatCount(Math.round(metres / 1000))} km`;
}
