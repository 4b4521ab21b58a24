/** Rewrites `import()` as a deferred `require`, because Jest runs modules as CommonJS. */
function transformDynamicImport({ template }) {
  const buildRequire = template.expression('Promise.resolve().then(() => require(%%source%%))');
  return {
    visitor: {
      Import({ parentPath }) {
        parentPath.replaceWith(buildRequire({ source: parentPath.node.arguments[0] }));
      },
    },
  };
}

module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles drizzle-kit's SQL migrations as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
  env: { test: { plugins: [transformDynamicImport] } },
};
