// Bluetooth Classic on iOS is limited to MFi accessories, so the module is linked on Android only.
module.exports = {
  dependencies: { 'react-native-bluetooth-classic': { platforms: { ios: null } } },
};
