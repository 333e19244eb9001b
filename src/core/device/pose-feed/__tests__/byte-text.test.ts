import fc from "fast-check";
import { bytesToText, textToBytes } from "../byte-text";

test("bytes survive as text, through the UTF-8 that carries it between threads", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 20_000, size: "max" }), (bytes) => {
      const sent = Buffer.from(bytesToText(bytes.buffer)).toString();
      expect(Buffer.from(textToBytes(sent)).equals(bytes)).toBe(true);
    }),
    { numRuns: 20 },
  );
});
