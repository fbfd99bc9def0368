const { withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is less than 40 years of daily logs.
const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(appConfig) {
	return withGradleProperties(appConfig, (config) => {
		const otherProperties = config.modResults.filter((item) => item.key !== SIZE_PROPERTY.key);
		return { ...config, modResults: [...otherProperties, SIZE_PROPERTY] };
	});
};
