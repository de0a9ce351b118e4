import { ExpoRoot } from 'expo-router';

const routes = require.context('../app', true, /\.tsx$/);

export function Root() {
  return <ExpoRoot context={routes} />;
}
