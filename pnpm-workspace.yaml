packages:
  - apps/*
  - packages/*
  - bench

nodeLinker: hoisted
verifyDepsBeforeRun: install
shellEmulator: true
onlyBuiltDependencies:
  - "@shopify/react-native-skia"
  - esbuild
