// An imported font or model becomes its path on disk, so fakes can open it.
module.exports = {
  process: (_source, path) => ({
    code: `module.exports = ${JSON.stringify(path)};`,
  }),
};
