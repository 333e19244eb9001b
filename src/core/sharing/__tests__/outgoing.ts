import Toast from "react-native-toast-message";
import { files } from "@/core/device/files";
import { fakeVideoBytes } from "@/testing/video-bytes";

/** Stores a video, or a photo for a .jpg path, and describes it. */
export async function storedFile(path = "videos/take.mp4") {
  const bytes = path.endsWith(".jpg")
    ? Buffer.from("a picture")
    : await fakeVideoBytes({ container: /mov$/i.test(path) ? "mov" : "mp4" });
  await files.write(path, bytes);
  const file = {
    recordId: "take",
    path,
    takenAt: "2027-01-06T18:30:00+09:00",
    nameParts: ["side", "93deg"],
  };
  return { file, bytes };
}

/** Returns the way to read the toasts that each test has shown. */
export function watchNotices() {
  const show = jest.spyOn(Toast, "show").mockImplementation(() => {});
  beforeEach(() => void show.mockClear());
  return () => show.mock.calls.map(([toast]) => toast.props);
}
