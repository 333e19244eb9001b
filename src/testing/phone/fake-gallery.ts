// What a test sets on, and reads from, the camera-roll fake.
import { phone } from "./fake-phone";

interface GalleryItem {
  readonly name: string;
  /** Where the system filed it, whatever it holds. */
  readonly kind: "video" | "photo";
  readonly bytes: Buffer;
}

export const fakeGallery = {
  items: [] as GalleryItem[],
  /** The next save adds its item, and then reports an error all the same. */
  misreports: false,
  /** A save waits for this before it reads its file. */
  delay: null as Promise<void> | null,
};

phone.onReset(() => {
  fakeGallery.items = [];
  fakeGallery.misreports = false;
  fakeGallery.delay = null;
});
