// Parts of the encoder behind react-native-qrcode-svg. It ships no types.
declare module 'qrcode/lib/core/error-correction-level' {
  export const M: object;
}
declare module 'qrcode/lib/core/mask-pattern' {
  const masks: { getBestMask: () => number };
  export default masks;
}
declare module 'qrcode/lib/core/segments' {
  export function fromArray(texts: readonly string[]): object[];
}
declare module 'qrcode/lib/core/version' {
  export function getBestVersionForData(segments: object[], level: object): number;
}
