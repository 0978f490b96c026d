const path = require('node:path');

module.exports = require('../metro.base')(__dirname, { watchFolders: [path.dirname(__dirname)] });
