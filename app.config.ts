import { resolve } from 'node:path';

import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const { env } = process;
const CREAM = '#F8F3EA';
const appId = env.APP_ID || 'app.waypost';
const apiUrl = env.API_URL ? new URL(env.API_URL) : undefined;
// Universal links and passkeys need a domain that serves the .well-known files over HTTPS.
const linkDomain = apiUrl?.protocol === 'https:' ? apiUrl.hostname : undefined;

/** Returns an absolute path, because dev/app.config.ts reuses this file from another root. */
function getImagePath(name: string): string {
  return resolve(__dirname, 'assets/images', `${name}.png`);
}

function resolveOptionalPath(path: string | undefined): string | undefined {
  return path ? resolve(__dirname, path) : undefined;
}

// The Facebook and Firebase plugins fail without their keys.
const facebookPlugins: Plugins = env.FACEBOOK_APP_ID
  ? [
      [
        'react-native-fbsdk-next',
        {
          appID: env.FACEBOOK_APP_ID,
          clientToken: env.FACEBOOK_CLIENT_TOKEN,
          displayName: 'Waypost',
          scheme: `fb${env.FACEBOOK_APP_ID}`,
          advertiserIDCollectionEnabled: false,
          autoLogAppEventsEnabled: false,
          isAutoInitEnabled: false,
          iosUserTrackingPermission: false,
        },
      ],
    ]
  : [];

const firebasePlugins: Plugins =
  env.FIREBASE_IOS_CONFIG_PATH || env.FIREBASE_ANDROID_CONFIG_PATH
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : [];

const config: ExpoConfig = {
  name: 'Waypost',
  slug: 'waypost',
  version: '0.1.0',
  scheme: 'waypost',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getImagePath('icon'),
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkDomain
      ? [`applinks:${linkDomain}`, `webcredentials:${linkDomain}`]
      : undefined,
    googleServicesFile: resolveOptionalPath(env.FIREBASE_IOS_CONFIG_PATH),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: resolveOptionalPath(env.FIREBASE_ANDROID_CONFIG_PATH),
    adaptiveIcon: {
      backgroundColor: CREAM,
      foregroundImage: getImagePath('android-icon-foreground'),
      monochromeImage: getImagePath('android-icon-monochrome'),
    },
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
    ],
    intentFilters: linkDomain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkDomain, pathPrefix: '/t/' }],
          },
        ]
      : undefined,
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: getImagePath('splash-icon'),
        imageWidth: 160,
        backgroundColor: CREAM,
        dark: { image: getImagePath('splash-icon-dark'), backgroundColor: '#151B22' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Waypost uses the camera to add photos to your trips.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission:
          'Waypost reads your photos, with their times and places, to build your trips.',
        savePhotosPermission: false,
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo'],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Waypost uses your location to put a photo on your map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: getImagePath('notification-icon'), color: '#AE4624' }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      'expo-build-properties',
      // Firebase links beside Google Maps only as static frameworks.
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    ...facebookPlugins,
    ...firebasePlugins,
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiUrl: apiUrl?.origin,
    isFacebookConfigured: facebookPlugins.length > 0,
    isFirebaseConfigured: firebasePlugins.length > 0,
    hasGoogleMapsKey: {
      ios: Boolean(env.GOOGLE_MAPS_IOS_API_KEY),
      android: Boolean(env.GOOGLE_MAPS_ANDROID_API_KEY),
    },
  },
};

export default config;
