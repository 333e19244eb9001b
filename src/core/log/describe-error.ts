// Turns anything that was thrown into one short line for the error log, with its
// chain of causes and without personal data.

export const MAX_DESCRIPTION_LENGTH = 600;

const MAX_CAUSES = 4;
const STACK_FRAMES = 3;

/** Only these are read: any other field may hold a record or a picture. */
const TEXT_FIELDS = ["name", "domain", "code", "message"];

/** JSON and schema errors quote the data that they refuse, which may be a note. */
const QUOTES_DATA = ["SyntaxError", "ValiError"];

/** A fault in the code, of which the message alone says too little. */
const NEEDS_STACK = ["TypeError", "ReferenceError", "RangeError"];

const MEDIA = String.raw`\.(jpe?g|png|hei[cf]|webp|avif|gif|mp4|mov)\b`;

/** A URI or an absolute path. One that names a media file may contain spaces. */
const LOCATION = new RegExp(
  String.raw`(^|[\s'"(=])(?:(?:file|content|ph|blob|data):|/(?=[^\s/]+/))(?:[^\n]*?${MEDIA}|[^\s'")]*)`,
  "gi",
);
const FILE_NAME = new RegExp(String.raw`[^\s'"(<>]+${MEDIA}`, "gi");

/** A picked photo's name is the user's text, and a shared file's holds a result. */
function withoutFileNames(text: string): string {
  return (
    text
      // iOS puts file names in its language's typographic quotes.
      .replace(/“[^”]*”|«[^»]*»|「[^」]*」|‘[^’]*’/g, "<file>")
      .replace(LOCATION, (_all, before: string, extension?: string) =>
        extension ? `${before}<file>.${extension}` : `${before}<file>`,
      )
      .replace(FILE_NAME, "<file>.$1")
  );
}

/** Function names and positions, without the bundle's folder. */
function topFrames(stack: string): string[] {
  return (stack.match(/^\s*at .*/gm) ?? [])
    .slice(0, STACK_FRAMES)
    .map((frame) => frame.trim().replace(/[^\s(]*\//g, ""));
}

function describeOne(error: unknown): string {
  const clip = (text: string) => text.slice(0, 2 * MAX_DESCRIPTION_LENGTH);
  if (Object(error) !== error) return withoutFileNames(clip(String(error)));

  const fields = error as Record<string, unknown>;
  const name = typeof fields.name === "string" ? fields.name : "";
  const text = TEXT_FIELDS.map((field) => fields[field])
    .filter((value) => value && ["string", "number"].includes(typeof value))
    .join(": ");
  const unquoted = QUOTES_DATA.includes(name)
    ? text.replace(/"[^]*/, "…")
    : text;
  const frames = NEEDS_STACK.includes(name)
    ? topFrames(String(fields.stack))
    : [];
  return [withoutFileNames(clip(unquoted)) || "Unknown", ...frames].join(" ");
}

export function describeError(error: unknown): string {
  const chain = [error];
  while (chain.length <= MAX_CAUSES) {
    const { cause } = Object(chain.at(-1)) as { cause?: unknown };
    if (cause === undefined || cause === null) break;
    chain.push(cause);
  }
  return chain
    .map(describeOne)
    .join(" ← ")
    .replace(/\s+/g, " ")
    .slice(0, MAX_DESCRIPTION_LENGTH);
}
