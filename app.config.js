const { version } = require('./package.json');

const APP_ID = 'app.houselights';
const DARK_ROOM = '#13100D';
const { env } = process;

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
  extra: {
    firebase: {
      apiKey: env.FIREBASE_API_KEY,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
    googleClientIds: {
      web: env.GOOGLE_WEB_CLIENT_ID,
      ios: env.GOOGLE_IOS_CLIENT_ID,
      android: env.GOOGLE_ANDROID_CLIENT_ID,
    },
  },
});
