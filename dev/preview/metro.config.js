const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];

// On two cores, Metro's default is a single worker.
config.maxWorkers = availableParallelism();

module.exports = withNativeWind(config, require('../../nativewind.config'));
