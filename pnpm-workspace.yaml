packages:
  - apps/*
  - packages/*
  - bench

nodeLinker: hoisted
onlyBuiltDependencies:
  - "@shopify/react-native-skia"
  - esbuild
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
  '@shopify/react-native-skia@2.6.2': patches/@shopify__react-native-skia@2.6.2.patch
  react-native-android-widget@0.22.1: patches/react-native-android-widget@0.22.1.patch
shellEmulator: true
verifyDepsBeforeRun: install
