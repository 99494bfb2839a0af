// Serves an exported web app on this machine only: node scripts/serve.js FOLDER PORT
const { createServer } = require('node:http');
const serveFiles = require('serve-handler');

const [folder, port] = process.argv.slice(2);

createServer((request, response) => serveFiles(request, response, { public: folder })).listen(
  Number(port),
  '127.0.0.1',
);
