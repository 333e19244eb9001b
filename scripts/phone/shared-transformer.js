// A Metro transformer that lets the second platform reuse the first one's work,
// which Metro's own cache keeps apart. The platform reaches a script only where
// it names `Platform`, so every other script compiles alike for both.
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const worker = require("metro-transform-worker");

exports.getCacheKey = worker.getCacheKey;

exports.transform = async (config, root, filename, data, options) => {
  const compile = () => worker.transform(config, root, filename, data, options);
  if (options.type === "asset" || data.includes("Platform")) return compile();

  const key = createHash("sha1")
    .update(JSON.stringify([filename, { ...options, platform: null }]))
    .update(data)
    .digest("hex");
  const file = path.join(process.env.SHARED_TRANSFORMS, key);
  if (fs.existsSync(file)) return JSON.parse(fs.readFileSync(file, "utf8"));
  const result = await compile();
  fs.writeFileSync(file, JSON.stringify(result));
  return result;
};
