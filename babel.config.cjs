module.exports = {
  presets: ["babel-preset-expo"],
  // Jest runs CommonJS, in which import() works only once it is compiled too.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
