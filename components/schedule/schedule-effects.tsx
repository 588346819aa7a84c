export function ScheduleEffects() {
  return null;
}
