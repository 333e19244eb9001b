// Reads the project's files, by their paths from its root.
import fs from "node:fs";
import path from "node:path";

const absolute = (file) => path.resolve(__dirname, "../..", file);

export const read = (file) => fs.readFileSync(absolute(file), "utf8");
export const exists = (file) => fs.existsSync(absolute(file));
export const list = (folder, options) =>
  fs.readdirSync(absolute(folder), options);
