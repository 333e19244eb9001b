// Picks a photo with a hidden file input.
import type * as contract from "./contract";

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.hidden = true;
  // Safari reports no choice from an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

export const pickPhoto: typeof contract.pickPhoto = async (maxBytes) => {
  const file = await chooseFile();
  if (!file) return { kind: "cancelled" };
  if (file.size > maxBytes) return { kind: "tooLarge" };
  return { kind: "picked", bytes: new Uint8Array(await file.arrayBuffer()) };
};
