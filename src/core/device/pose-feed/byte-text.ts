// On its way out of a worklet, react-native-worklets copies an ArrayBuffer as
// an empty object and a typed array key by key. A string arrives whole.

const CHUNK = 8192;

export function bytesToText(buffer: ArrayBufferLike): string {
  "worklet";
  const bytes = new Uint8Array(buffer);
  let text = "";
  for (let at = 0; at < bytes.length; at += CHUNK) {
    const chunk = bytes.subarray(at, at + CHUNK);
    text += String.fromCharCode.apply(null, chunk as unknown as number[]);
  }
  return text;
}

export function textToBytes(text: string): ArrayBuffer {
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes.buffer;
}
