const { version } = require('./package.json');

const APP_ID = 'app.houselights';
const DARK_ROOM = '#13100D';
const SETTINGS = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_ANDROID_CLIENT_ID',
  'SENTRY_DSN',
];

/** `root` leads from the Expo project being built to this folder. */
module.exports = ({ root = '.' }) => ({
  name: 'Houselights',
  slug: 'houselights',
  description: 'What to watch tonight, on what you already pay for',
  version,
  // Google sends a phone back to the app's own id.
  scheme: ['houselights', APP_ID],
  platforms: ['ios', 'android', 'web'],
  icon: `${root}/assets/icon.png`,
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_ROOM,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: `${root}/assets/adaptive-icon.png`,
      monochromeImage: `${root}/assets/monochrome-icon.png`,
      backgroundColor: DARK_ROOM,
    },
  },
  web: { output: 'single', favicon: `${root}/assets/favicon.png`, themeColor: DARK_ROOM },
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: `${root}/assets/splash-icon.png`, imageWidth: 160, backgroundColor: DARK_ROOM },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: Object.fromEntries(SETTINGS.map((name) => [name, process.env[name] || undefined])),
});
