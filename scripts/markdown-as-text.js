// Makes `import text from "./page.md"` give the page's text.
const babelTransformer = require("@expo/metro-config/babel-transformer");

const asModule = (text) => `module.exports = ${JSON.stringify(text)};`;

module.exports = {
  // Metro calls these.
  getCacheKey: babelTransformer.getCacheKey,
  transform: (file) =>
    babelTransformer.transform(file.filename.endsWith(".md") ? { ...file, src: asModule(file.src) } : file),
  // Jest calls this.
  process: (text) => ({ code: asModule(text) }),
};
