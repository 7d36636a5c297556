const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'server/src/shared', 'node_modules'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
