module.exports = require('../app.config')({ root: '..' });
