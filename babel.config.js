// Metro runs everything that a library's index re-exports. Babel can put each off until its first use.
const LAZY_LIBRARIES = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = (api) => {
  const isLibrary = api.caller((caller) => Boolean(caller?.isNodeModule));
  return {
    presets: [['babel-preset-expo', { web: isLibrary ? LAZY_LIBRARIES : {} }]],
    // Bundles only the Paper components that the app imports.
    plugins: api.env('production') ? ['react-native-paper/babel'] : [],
  };
};
