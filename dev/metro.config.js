const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root, Metro ignores edits in src/.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
