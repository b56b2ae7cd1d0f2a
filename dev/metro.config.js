const path = require('node:path');

const config = require('../metro.base')(__dirname);
const SOURCE_FOLDERS = ['app', 'assets', 'data', 'domain', 'presentation'];
config.watchFolders.push(...SOURCE_FOLDERS.map((folder) => path.join(__dirname, '..', folder)));

module.exports = config;
