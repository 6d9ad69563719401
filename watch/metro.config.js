const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// The recorder, the database and the shared components are in the parent folder.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
