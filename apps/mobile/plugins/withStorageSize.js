const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB is too tight for two accounts with 20,000 marks each. */
module.exports = config =>
  withGradleProperties(config, gradle => {
    gradle.modResults = gradle.modResults
      .filter(entry => entry.key !== PROPERTY)
      .concat({ type: 'property', key: PROPERTY, value: '64' });
    return gradle;
  });
