/** Makes an imported asset its file path, which the fake device's `readTextAsset` reads. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
