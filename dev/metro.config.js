const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app source is outside this project root, so Metro must be told to watch it.
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
