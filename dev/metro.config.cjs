const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const shippedConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..')];
config.transformer.getTransformOptions = shippedConfig.transformer.getTransformOptions;

module.exports = config;
