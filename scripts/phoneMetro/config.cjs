const config = require('../../mobile/metro.config.js');

module.exports = { ...config, transformerPath: require.resolve('./transformer.cjs') };
