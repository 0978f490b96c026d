// Expo has no flag for an entry file: it reads `main` from the folder it is given, so it is given this one.
require('node:fs').writeFileSync(`${__dirname}/package.json`, '{ "private": true, "main": "app.ts" }\n');

for (const setting of ['OFFLINE', 'NO_TELEMETRY', 'NO_METRO_LAZY', 'NO_TYPESCRIPT_SETUP']) {
  process.env[`EXPO_${setting}`] ??= '1';
}
process.argv.push(__dirname);
require('expo/bin/cli');
