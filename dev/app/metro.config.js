const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.watchFolders = ['assets', 'node_modules', 'portal', 'src'].map((directory) =>
  path.resolve(__dirname, '../..', directory),
);

module.exports = config;
