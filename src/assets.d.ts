/** Metro turns an imported file into an asset number, webpack into a URL. */
type BundledAsset = number | string;

declare module "*.ttf" {
  const asset: BundledAsset;
  export default asset;
}

declare module "*.tflite" {
  const asset: BundledAsset;
  export default asset;
}
