export function MessageEffects() {
  return null;
}
