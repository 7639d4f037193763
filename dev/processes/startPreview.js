const path = require('node:path');
const express = require('express');
const {createProxyMiddleware} = require('http-proxy-middleware');
const Metro = require('metro');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

// Metro's default reporter draws a banner and progress bars over the other processes' output.
const errorReporter = {
  update: event => event.type === 'bundling_error' && console.error(event.error.message),
};

/** Serves the preview and resolves to its URL. The API is proxied, because it sends no CORS headers. */
const startPreview = async ({port, apiUrl, mails}) => {
  const routes = express()
    .use(express.static(path.join(ROOT_DIRECTORY, 'dev/preview/public')))
    .use('/static', express.static(path.join(ROOT_DIRECTORY, 'assets')))
    .use('/api', createProxyMiddleware({target: apiUrl}))
    .get('/mailbox', (request, response) => response.json(mails));

  const config = await Metro.loadConfig({config: require.resolve('../preview/metro.config'), port});
  const {httpServer} = await Metro.runServer(
    {...config, reporter: errorReporter},
    {host: '127.0.0.1', unstable_extraMiddleware: [routes]},
  );
  return `http://127.0.0.1:${httpServer.address().port}`;
};

module.exports = {startPreview};
