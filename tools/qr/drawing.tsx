import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { quietModules, type Code } from './code';

/** Black on white in every theme. `size` includes the quiet zone. */
export function Drawing({ code, size }: { code: Code; size: number }): ReactNode {
  // The library measures the quiet zone as if the code alone were `size` wide.
  const quietZone = (quietModules * size) / code.modules;
  return <QRCode value={code.text} ecl={code.level} size={size} quietZone={quietZone} />;
}
