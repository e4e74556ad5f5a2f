module.exports = require('@cycling/mobile/createMetroConfig')(__dirname);
