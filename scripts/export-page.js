// Bundles the exporter into the one page that a phone's WebView runs.
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const { buildSync } = require("esbuild");

const ROOT = path.join(__dirname, "..");
const MODULE = path.join(ROOT, "src/core/video-export/page.generated.js");

const STYLE =
  "html,body,canvas{display:block;width:100%;height:100%;margin:0;object-fit:contain}";

const allow = (source) =>
  `'sha256-${createHash("sha256").update(source).digest("base64")}'`;

/** Its policy lets it run its own script and read local files, and reach no network. */
function exportPageHtml() {
  const script = buildSync({
    absWorkingDir: ROOT,
    entryPoints: ["src/core/video-export/page.ts"],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16", "chrome99"],
    loader: { ".ttf": "dataurl" },
  }).outputFiles[0].text;
  const policy = [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "font-src data:",
    "connect-src file:",
    `script-src ${allow(script)}`,
    `style-src ${allow(STYLE)}`,
  ].join("; ");
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${STYLE}</style></head><body><script>${script}</script></body></html>`,
  ].join("");
}

/** Writes the page as a module for Metro, and returns that module's path. */
function writeExportPage() {
  const source = `export const exportPageHtml = ${JSON.stringify(exportPageHtml())};\n`;
  // Left alone when unchanged, as another Metro may be reading it.
  if (!fs.existsSync(MODULE) || fs.readFileSync(MODULE, "utf8") !== source) {
    fs.writeFileSync(MODULE, source);
  }
  return MODULE;
}

module.exports = { exportPageHtml, writeExportPage };
