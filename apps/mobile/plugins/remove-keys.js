/** A mod that drops these keys from a property list. */
module.exports = (keys) => (config) => {
  config.modResults = Object.fromEntries(
    Object.entries(config.modResults).filter(([key]) => !keys.includes(key))
  );
  return config;
};
