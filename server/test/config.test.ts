import { expect, test } from 'vitest';

import { parseConfig } from '../src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/tracker',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Tracker <tracker@example.com>',
  AUTH_SECRET: 'a-secret-that-only-tests-use',
};

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is reported by name', (name) => {
  expect(() => parseConfig({})).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@localhost'],
  ['SMTP_URL', 'https://localhost'],
  ['AUTH_SECRET', 'hunter2'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '10.0.0.1, everyone'],
])('an invalid %s is reported by name, without its value', (name, value) => {
  const parse = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parse).toThrow(`${name} is invalid`);
  expect(parse).not.toThrow(value);
});

test('by default the server listens on loopback and trusts no proxy or other origin', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: [],
    CORS_ORIGINS: [],
  });
});

test('a list setting is split at commas', () => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: '::1, 10.0.0.0/8' });

  expect(config.TRUSTED_PROXIES).toEqual(['::1', '10.0.0.0/8']);
});
