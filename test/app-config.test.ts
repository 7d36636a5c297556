import { LANGUAGES } from '@/i18n/languages';
import createAppConfig from '../app.config';

function createConfig() {
  return createAppConfig({
    projectRoot: __dirname,
    staticConfigPath: null,
    packageJsonPath: null,
    config: {},
  });
}

function setEnvironment(variables: { NODE_ENV: 'production' | 'development'; API_URL?: string }) {
  jest.replaceProperty(process, 'env', variables);
}

afterEach(() => jest.restoreAllMocks());

describe('app configuration', () => {
  it.each([undefined, 'http://api.example.com'])('refuses a release build whose API_URL is %s', (apiUrl) => {
    setEnvironment({ NODE_ENV: 'production', API_URL: apiUrl });

    expect(createConfig).toThrow('expected an https:// address');
  });

  it("makes the channel that signing out blocks FCM's default", () => {
    expect(createConfig().plugins).toContainEqual([
      'expo-notifications',
      expect.objectContaining({ defaultChannel: 'signed-out' }),
    ]);
  });

  it('declares each language of the app to the phone', () => {
    expect(createConfig().plugins).toContainEqual(['expo-localization', { supportedLocales: LANGUAGES }]);
  });

  it('passes the API address to the app without a trailing slash', () => {
    setEnvironment({ NODE_ENV: 'production', API_URL: 'https://api.example.com/' });

    expect(createConfig().extra?.apiUrl).toBe('https://api.example.com');
  });
});
