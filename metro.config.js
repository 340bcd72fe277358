const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const dotenv = require('dotenv');

dotenv.config({path: `${__dirname}/.env`, quiet: true});

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines API_URL, and Metro's cache key does not include it.
  cacheVersion: `API_URL=${process.env.API_URL}`,
  resolver: {blockList: [/[\\/](server[\\/]\.\w+|test-results)[\\/].*/]},
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
