import { resolve } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withPodfile } from 'expo/config-plugins';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const { env } = process;
const CREAM = '#F8F3EA';
const appId = env.APP_ID || 'app.waypost';
const apiUrl = env.API_URL ? new URL(env.API_URL) : undefined;
if (apiUrl && apiUrl.protocol !== 'https:') {
  throw new Error(`API_URL ${env.API_URL} must use HTTPS`);
}
// The server's host also serves the .well-known files for universal links and passkeys.
const linkDomain = apiUrl?.hostname;

/** What the server stores with an account, in the terms of Apple's privacy manifest. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhysicalAddress',
  'UserID',
  'PhotosorVideos',
  'PreciseLocation',
  'OtherUserContent',
];

/** Returns an absolute path, because dev/app.config.js reuses this file from another root. */
function getImagePath(name: string): string {
  return resolve(__dirname, 'assets/images', `${name}.png`);
}

function resolveOptionalPath(path: string | undefined): string | undefined {
  return path ? resolve(__dirname, path) : undefined;
}

/** expo-notifications always adds this entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** On iOS the Facebook SDK is also an Expo module, which react-native.config.js cannot exclude. */
function excludeUnconfiguredFacebookPod(config: ExpoConfig): ExpoConfig {
  if (env.FACEBOOK_APP_ID) return config;
  return withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents.replace(
      /use_expo_modules!$/m,
      "use_expo_modules!(exclude: ['react-native-fbsdk-next'])",
    );
    return modConfig;
  });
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
    infoPlist: {
      // Only a development build loads its bundle and calls the API over HTTP.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: env.APP_VARIANT === 'development' },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: appId,
    googleServicesFile: resolveOptionalPath(env.FIREBASE_ANDROID_CONFIG_PATH),
    adaptiveIcon: {
      backgroundColor: CREAM,
      foregroundImage: getImagePath('android-icon-foreground'),
      monochromeImage: getImagePath('android-icon-monochrome'),
    },
    // A backup would hold only preferences, including Expo's record of requested permissions.
    // Restored on another phone, that record makes unrequested permissions read as denied.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_ADSERVICES_AD_ID',
      'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
      'android.permission.ACCESS_ADSERVICES_CUSTOM_AUDIENCE',
      'android.permission.ACCESS_ADSERVICES_TOPICS',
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
    // The text is English, and Android would otherwise mirror `left` offsets in crops and cards.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    // react-native-passkeys refuses every request on iOS unless the app may use biometrics.
    [
      'expo-secure-store',
      { faceIDPermission: 'Waypost uses Face ID to sign you in with a passkey.' },
    ],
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
        // The share sheet's Save Image action requires this description.
        savePhotosPermission: 'Waypost saves a postcard to your photos when you choose Save Image.',
        preventAutomaticLimitedAccessAlert: true,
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
        // The App Store requires a description because expo-location links Core Motion.
        motionUsagePermission: 'Waypost does not use your motion activity.',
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

export default excludeUnconfiguredFacebookPod(removePushEntitlement(config));
