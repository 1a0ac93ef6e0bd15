/** Usage: tsx checkNativeLibraries.ts AUTOLINKING_CONFIG_FILE CODEGEN_OUTPUT_DIRECTORY */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runScript } from './runScript';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The output of `react-native config`, which Gradle and CocoaPods read. */
interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

const CODEGEN_DIRECTORIES: Record<Platform, string> = {
  android: 'android/app/build/generated/source/codegen/jni',
  ios: 'build/generated/ios/ReactCodegen',
};

/** The projects link React Native itself. nitro-sound depends on the slider but never imports it. */
const UNLINKED_DIRECTORIES = [
  'node_modules/react-native',
  'node_modules/@react-native-community/slider',
];

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Includes transitive dependencies, which autolinking omits until package.json lists them. */
function listNativeLibraries(): string[] {
  return Object.entries<{ dev?: boolean }>(readJson('package-lock.json').packages)
    .filter(([directory, entry]) => directory.startsWith('node_modules/') && !entry.dev)
    .map(([directory]) => directory)
    .filter(directory => existsSync(directory) && !UNLINKED_DIRECTORIES.includes(directory))
    .filter(directory => readdirSync(directory).some(name => name.endsWith('.podspec')));
}

function findProblems(directory: string, config: AutolinkingConfig, codegenRoot: string): string[] {
  const { name, codegenConfig } = readJson(path.join(directory, 'package.json'));
  return PLATFORMS.flatMap(platform => {
    if (!config.dependencies[name]?.platforms[platform]) {
      return [`${name} is not autolinked on ${platform}`];
    }
    const generatedPaths = readdirSync(path.join(codegenRoot, CODEGEN_DIRECTORIES[platform]), {
      recursive: true,
      encoding: 'utf8',
    });
    const isGenerated = generatedPaths.some(file => path.parse(file).name === codegenConfig?.name);
    return codegenConfig && !isGenerated ? [`${name} has no codegen output on ${platform}`] : [];
  });
}

runScript(async () => {
  const [configPath = '', codegenRoot = ''] = process.argv.slice(2);
  const config: AutolinkingConfig = readJson(configPath);
  const libraries = listNativeLibraries();
  const problems = libraries.flatMap(directory => findProblems(directory, config, codegenRoot));
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  console.log(`${libraries.length} native libraries are autolinked and their specs generated`);
});
