module.exports = {
  presets: ['babel-preset-expo'],
  // Metro resolves `import()` itself, whereas Jest runs CommonJS only.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
