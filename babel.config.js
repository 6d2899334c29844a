module.exports = {
  presets: ['babel-preset-expo'],
  // Jest's CommonJS runtime does not support `import()`.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
