const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Directories that hold no phone code. Metro neither crawls nor watches them. */
const ignoredDirectories = [
  'android',
  'build',
  'docs',
  'e2e',
  'functions',
  'ios',
  'scripts',
  'test',
  'vendor',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ignoredDirectories.map(createDirectoryPattern) },
});
