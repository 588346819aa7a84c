export function CalloutEffects() {
  return null;
}
