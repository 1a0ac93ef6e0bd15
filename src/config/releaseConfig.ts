import config from './firebase.json';

/** Returns the Firebase settings of the release build, or throws an error that names the empty ones. */
export function getReleaseConfig() {
  const missingNames = Object.entries(config)
    .filter(([, value]) => value === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`src/config/firebase.json has no value for: ${missingNames.join(', ')}`);
  }
  const { apiKey, projectId, region } = config;
  return {
    options: { apiKey, projectId },
    region,
    reachabilityUrl: `https://${region}-${projectId}.cloudfunctions.net/platformApi`,
  };
}
