const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
  .find(existsSync);

if (!executablePath) throw new Error('Chromium was not found on PATH.');

exports.launchOptions = { executablePath, args: ['--disable-quic'] };
