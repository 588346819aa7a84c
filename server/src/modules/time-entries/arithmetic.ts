export const MAX_WORKED_MINUTES = 14 * 60;

export interface Shift {
  start: string;
  end: string;
  breakMinutes: number;
}

/** Wall-clock minutes, so a daylight-saving change has no effect. */
export function computeWorkedMinutes({ start, end, breakMinutes }: Shift): number {
  return toMinuteOfDay(end) - toMinuteOfDay(start) - breakMinutes;
}

/** Rounds to 2 decimals. Sum minutes first, so that a total is rounded once. */
export function toHours(minutes: number): number {
  return Math.round((minutes * 100) / 60) / 100;
}

export function sumMinutes(entries: { minutes: number }[]): number {
  return entries.reduce((total, { minutes }) => total + minutes, 0);
}

function toMinuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}
