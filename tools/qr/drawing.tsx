import type { ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path, Rect } from 'react-native-svg';
import { quietModules, span, type Code } from './code';

/** Black on white in every theme. `size` includes the quiet zone. */
export function Drawing({ code, size }: { code: Code; size: number }): ReactNode {
  if ('segments' in code) {
    // The library measures the quiet zone as if the code alone were `size` wide.
    const quietZone = (quietModules * size) / code.modules;
    // It documents segments as a value, though its types leave them out.
    return (
      <QRCode
        value={code.segments as unknown as string}
        ecl="M"
        size={size}
        quietZone={quietZone}
      />
    );
  }
  const [edge, side] = [-quietModules, span(code)];
  return (
    <Svg width={size} height={size} viewBox={`${edge} ${edge} ${side} ${side}`}>
      <Rect x={edge} y={edge} width={side} height={side} fill="white" />
      <Path d={code.path} stroke="black" />
    </Svg>
  );
}
