import firebaseConfig from './firebase.json';

/** Returns the Firebase settings of the release build, or throws an error that names the empty ones. */
export function getReleaseConfig(config = firebaseConfig) {
  const { apiKey, projectId, region } = config;
  const missingNames = Object.entries({ apiKey, projectId, region })
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`src/config/firebase.json has no value for: ${missingNames.join(', ')}`);
  }
  const functionsUrl = `https://${region}-${projectId}.cloudfunctions.net`;
  return {
    options: { apiKey, projectId },
    functionsUrl,
    reachabilityUrl: `${functionsUrl}/platformApi`,
  };
}
