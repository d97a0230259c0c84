import { execFileSync } from 'node:child_process';
import { app, forExport } from './build/expo.js';

const store = {
  EAS_BUILD: 'true',
  PHONE_APP_ID: 'com.example.repair',
  EXPO_PUBLIC_API_URL: 'https://repair.example.com',
  EXPO_PUBLIC_APPLE_MERCHANT_ID: 'merchant.com.example.repair',
};

/** The config after every plugin has had its say, as a store build would get it. */
function introspect(settings) {
  const env = { ...process.env, ...forExport.env, ...settings };
  const command = ['expo', 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync('npx', command, { cwd: app, env, stdio: 'pipe' }));
}

let config;
beforeAll(() => void (config = introspect(store)));

test('iOS asks only for camera, photos and location in use, in three languages', () => {
  const asked = Object.keys(config.ios.infoPlist).filter((key) => /UsageDescription/.test(key));
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(config.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  for (const key of asked) {
    const texts = ['en', 'da', 'de'].map((language) => config.locales[language].ios[key]);
    expect(texts[0]).toBe(config.ios.infoPlist[key]);
    expect(new Set(texts.filter(Boolean)).size).toBe(3);
  }
});

test('Android asks for no microphone, overlay or background location', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('both phones open the server’s links', () => {
  expect(config.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:repair.example.com',
  ]);
  for (const pathPrefix of ['/workshops/', '/tag/']) {
    expect(config.android.intentFilters[0].data).toContainEqual({
      scheme: 'https',
      host: 'repair.example.com',
      pathPrefix,
    });
  }
});

test('the Pay screen offers Apple Pay under the merchant id that the app is entitled to', () => {
  const merchantId = store.EXPO_PUBLIC_APPLE_MERCHANT_ID;
  expect(config.ios.entitlements['com.apple.developer.in-app-payments']).toEqual([merchantId]);
  expect(config.extra.appleMerchantId).toBe(merchantId);
});

test('a store build without a secure server address is refused', () => {
  const settings = { ...store, EXPO_PUBLIC_API_URL: 'http://repair.example.com' };
  expect(() => introspect(settings)).toThrow('EXPO_PUBLIC_API_URL');
});
