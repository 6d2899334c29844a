const { expo } = require('../app.json');

// Expo resolves asset paths from this directory. Native build settings do not apply to Expo Go.
module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  android: undefined,
  web: { ...expo.web, favicon: '../assets/favicon.png' },
  plugins: expo.plugins.filter(([name]) => name === 'expo-router'),
};
