// On Android expo-sensors requires this native module at import, and jest-expo has no mock of it.
Object.assign(globalThis.expo.modules, { ExpoLightSensor: {} });
