module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest loads modules with require(), so import() has to become one.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
