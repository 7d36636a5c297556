const { existsSync } = require('node:fs');
const path = require('node:path');

function hasFile(fileName) {
  return existsSync(path.join(__dirname, fileName));
}

// Firebase's native build steps need the platform's Google services file, so it is linked only where that exists.
const firebaseDependency = {
  platforms: {
    ...(!hasFile('GoogleService-Info.plist') && { ios: null }),
    ...(!hasFile('google-services.json') && { android: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseDependency,
    '@react-native-firebase/crashlytics': firebaseDependency,
  },
};
