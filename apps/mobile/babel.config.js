// Under jest, our own modules load on first use, as Metro makes them do in the app.
const lazyImports = (specifier) => specifier.startsWith("@/");

module.exports = (api) => ({
  presets: [["babel-preset-expo", api.env("test") ? { lazyImports } : {}]],
});
