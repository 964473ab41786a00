const { fork } = require('node:child_process');

module.exports = async () => {
  globalThis.server = fork(require.resolve('./server.mjs'));
  const { serverUrl, doorUrl } = await new Promise((resolve, reject) => {
    globalThis.server.once('message', resolve);
    globalThis.server.once('exit', () => reject(new Error('The server did not start.')));
  });
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  process.env.TEST_DOOR_URL = doorUrl;
};
