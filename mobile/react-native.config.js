const { existsSync } = require('node:fs');
const path = require('node:path');

const has = file => existsSync(path.join(__dirname, file));

// Firebase fails the build without its config file, so it is linked only where there is one.
const firebase = {
  platforms: {
    ...(!has('android/app/google-services.json') && { android: null }),
    ...(!has('ios/GoogleService-Info.plist') && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // Apple is offered on iOS only.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    // Android has the app's own PhotoEncoderModule instead.
    '@react-native-community/image-editor': { platforms: { android: null } },
  },
};
