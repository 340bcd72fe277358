// Gradle and Xcode bundle releases with this file, so that a missing API_URL
// fails the build and not the app's launch.
const config = require('./metro.config');

const {API_URL} = process.env;
if (!API_URL?.startsWith('https://')) {
  throw new Error(
    `Set API_URL to an https:// address in .env or the environment; it is ${API_URL}.`,
  );
}

module.exports = config;
