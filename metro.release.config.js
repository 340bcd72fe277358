// Gradle and Xcode bundle releases with this file, so that a missing API_URL
// fails the build and not the app's launch.
const fs = require('node:fs');
const path = require('node:path');

const envPath = path.join(__dirname, '.env');
if (fs.existsSync(envPath)) {
  process.loadEnvFile(envPath);
}

const {API_URL} = process.env;
if (!API_URL?.startsWith('https://')) {
  throw new Error(
    `Set API_URL to an https:// address in .env or the environment; it is ${API_URL}.`,
  );
}

module.exports = require('./metro.config');
