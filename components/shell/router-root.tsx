import { ExpoRoot } from 'expo-router';

export function RouterRoot() {
  return <ExpoRoot context={require.context('../../app')} />;
}
