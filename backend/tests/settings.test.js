import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { readDatabaseSettings, readSettings, SETTING_NAMES } from '../src/config/settings.js';
import { loadTokenSecret } from '../src/config/tokenSecret.js';
import { temporaryFolder } from './support/temporaryFolder.js';

const PRODUCTION = {
  NODE_ENV: 'production',
  SMS_GATEWAY_URL: 'https://sms.example/send',
  PUBLIC_URL: 'https://turnkey.example',
  TRUST_PROXY: '0',
};

describe('settings', () => {
  it('default to loopback and a data folder that lasts', () => {
    assert.deepEqual(readSettings({}), {
      port: 4000,
      host: '127.0.0.1',
      publicUrl: undefined,
      dataDir: path.resolve('data'),
      mongodbUri: undefined,
      tokenSecret: undefined,
      privacyUrl: undefined,
      smsGateway: undefined,
      newNumberTextsPerDay: 500,
      crashReportsOrigin: undefined,
      trustProxy: 0,
      writesPerMinute: 1200,
      fileQuotaBytes: 20 * 1024 ** 3,
      logLevel: 'warn',
      webDir: path.resolve(import.meta.dirname, '../../mobile/dist'),
    });
  });

  it('count an empty value as unset', () => {
    const empty = Object.fromEntries(SETTING_NAMES.map((name) => [name, '']));
    assert.deepEqual(readSettings(empty), readSettings({}));
  });

  it('take port 0, a throwaway folder and stray spaces', () => {
    const settings = readSettings({ PORT: '0', DATA_DIR: ':memory:', WRITES_PER_MINUTE: ' 5 ' });
    assert.deepEqual(
      [settings.port, settings.dataDir, settings.writesPerMinute],
      [0, ':memory:', 5],
    );
  });

  it('take a random or a generated secret in production', () => {
    const TOKEN_SECRET = '9f2c41d07be85a36c1f04d7e92ab6358';
    assert.equal(readSettings({ ...PRODUCTION, TOKEN_SECRET }).tokenSecret, TOKEN_SECRET);
    assert.equal(readSettings(PRODUCTION).tokenSecret, undefined);
  });

  it('take proxies by their number or their addresses', () => {
    const trusted = (TRUST_PROXY) => readSettings({ TRUST_PROXY }).trustProxy;
    assert.equal(trusted('2'), 2);
    assert.deepEqual(trusted('loopback, 10.0.0.0/8,::1'), ['loopback', '10.0.0.0/8', '::1']);
  });

  it('take the prefixes that a gateway may text', () => {
    const prefixes = (SMS_PREFIXES) =>
      readSettings({ ...PRODUCTION, SMS_PREFIXES }).smsGateway.prefixes;
    assert.deepEqual(prefixes(), ['+7']);
    assert.deepEqual(prefixes('+79, +375'), ['+79', '+375']);
  });

  it('let a backup be made with settings that the server would refuse', () => {
    const env = { ...PRODUCTION, PUBLIC_URL: '', TRUST_PROXY: '', TOKEN_SECRET: 'weak' };
    const MONGODB_URI = 'mongodb://127.0.0.1/turnkey';
    assert.equal(readDatabaseSettings({ ...env, MONGODB_URI }).mongodbUri, MONGODB_URI);
  });

  for (const [env, message] of [
    [{ PORT: 'http' }, /^PORT must be a whole number from 0 to 65535\.$/],
    [{ PORT: '65536' }, /^PORT must be/],
    [{ PORT: '80.5' }, /^PORT must be/],
    [{ WRITES_PER_MINUTE: '0' }, /^WRITES_PER_MINUTE must be/],
    [{ LOG_LEVEL: 'loud' }, /^LOG_LEVEL must be one of/],
    [{ MONGODB_URI: 'mongodb://127.0.0.1/turnkey' }, /^TOKEN_SECRET is required with MONGODB_URI/],
    [{ MONGODB_URI: 'postgres://x', TOKEN_SECRET: 's' }, /^MONGODB_URI must start with/],
    [{ SMS_GATEWAY_URL: 'sms.example/send' }, /^SMS_GATEWAY_URL must be an http/],
    [{ SMS_GATEWAY_URL: 'https://anna:hunter2@sms.example' }, /^SMS_GATEWAY_URL .* no password/],
    [{ SMS_GATEWAY_TOKEN: 'ключ' }, /^SMS_GATEWAY_TOKEN must be/],
    [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must be the number of proxies/],
    [{ NODE_ENV: 'production' }, /^SMS_GATEWAY_URL is required with NODE_ENV=production/],
    [{ ...PRODUCTION, TRUST_PROXY: '' }, /^TRUST_PROXY is required with NODE_ENV=production/],
    [{ ...PRODUCTION, NODE_ENV: '', TRUST_PROXY: '' }, /^TRUST_PROXY is required/],
    [{ ...PRODUCTION, PUBLIC_URL: '' }, /^PUBLIC_URL is required with SMS_GATEWAY_URL/],
    [{ PUBLIC_URL: 'turnkey.example' }, /^PUBLIC_URL must be/],
    [{ PUBLIC_URL: 'https://example.ru/turnkey' }, /^PUBLIC_URL must be an address with no path/],
    [{ PRIVACY_URL: 'javascript:alert(1)' }, /^PRIVACY_URL must be an http/],
    [{ SMS_PREFIXES: '7' }, /^SMS_PREFIXES must be/],
    [{ SMS_GATEWAY_FORMAT: 'xml' }, /^SMS_GATEWAY_FORMAT must be one of json, form, query/],
    [{ SMS_GATEWAY_FIELDS: 'to={phone}' }, /^SMS_GATEWAY_FIELDS must be a JSON object/],
    [{ SMS_GATEWAY_FIELDS: '{"to":"{phone}"}' }, /^SMS_GATEWAY_FIELDS must hold \{text\}/],
    [{ SMS_GATEWAY_FIELDS: '{"a":"{phone}{text}{token}"}' }, /^SMS_GATEWAY_TOKEN is required/],
    [
      { SMS_GATEWAY_FIELDS: '{"a":["{phone}{text}"]}', SMS_GATEWAY_FORMAT: 'form' },
      /only with SMS_GATEWAY_FORMAT=json/,
    ],
    [{ SMS_GATEWAY_USER: 'anna' }, /^SMS_GATEWAY_TOKEN is required/],
    [{ SMS_GATEWAY_SUCCESS: '(' }, /^SMS_GATEWAY_SUCCESS must be a regular expression/],
    ...['short-but-Varied-1', 'ab'.repeat(20) + 'c', '0123456789'.repeat(4)].map((TOKEN_SECRET) => [
      { TOKEN_SECRET },
      /^TOKEN_SECRET is too weak.*openssl rand/,
    ]),
    [{ PORT: '-1', LOG_LEVEL: 'loud' }, /^PORT .*\nLOG_LEVEL /],
  ]) {
    it(`refuse ${JSON.stringify(env)}`, () => {
      assert.throws(() => readSettings(env), { name: 'StartupError', message });
    });
  }
});

describe('the token secret', () => {
  it('is the setting when there is one, and nothing is written', () => {
    const dataDir = temporaryFolder();
    assert.equal(loadTokenSecret({ tokenSecret: 'given', dataDir }), 'given');
    assert.deepEqual(fs.readdirSync(dataDir), []);
  });

  it('is generated once per data folder, for its owner alone', () => {
    const dataDir = path.join(temporaryFolder(), 'not', 'there', 'yet');
    const secret = loadTokenSecret({ dataDir });
    assert.ok(secret.length >= 43);
    assert.equal(loadTokenSecret({ dataDir }), secret);
    assert.notEqual(loadTokenSecret({ dataDir: temporaryFolder() }), secret);
    if (process.platform !== 'win32') {
      assert.equal(fs.statSync(path.join(dataDir, 'token-secret')).mode & 0o777, 0o600);
    }
  });

  it('is new each time with a throwaway folder', () => {
    const dataDir = ':memory:';
    assert.notEqual(loadTokenSecret({ dataDir }), loadTokenSecret({ dataDir }));
  });

  it('names DATA_DIR when that cannot be a folder', () => {
    const dataDir = path.join(temporaryFolder(), 'a file');
    fs.writeFileSync(dataDir, '');
    assert.throws(() => loadTokenSecret({ dataDir }), {
      name: 'StartupError',
      message: /DATA_DIR/,
    });
  });
});
