import { Platform } from 'react-native';

// react-native-web reports no version. Below 0.87, react-native-gifted-charts requires a native
// gradient module as it loads, so this module must be imported before the app.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });
