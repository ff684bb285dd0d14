// The encoder behind react-native-qrcode-svg. It ships no types.
declare module 'qrcode' {
  export function create(
    text: string,
    options: { errorCorrectionLevel: 'L' | 'M'; maskPattern: number },
  ): { modules: { size: number } };
}
