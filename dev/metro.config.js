const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Articles ship as asset files, outside the JavaScript bundle.
config.resolver.assetExts.push('md');

module.exports = config;
