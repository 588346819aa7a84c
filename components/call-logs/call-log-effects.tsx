export function CallLogEffects() {
  return null;
}
