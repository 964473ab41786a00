const { once } = require('node:events');

module.exports = async () => {
  globalThis.server.disconnect();
  await once(globalThis.server, 'exit');
};
