declare module "*.png" {
  /** What the bundler puts in a sound file's place, for expo-audio and expo-asset to resolve. */
  const asset: number;
  export default asset;
}
