export { encodeJpeg as jpegOf } from "./encode-jpeg.web";
