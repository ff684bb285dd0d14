import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { span, type Code } from './code';
import { Drawing } from './drawing';

const leastPixels = 1024;

type Props = { code: Code; onDrawn: (view: View) => void };

/**
 * A capture has only the pixels that are drawn, too few for a dense code on a small screen. This
 * copy is drawn large, for the screen to cover, and calls back once when it can be captured.
 */
export function ExportCopy({ code, onDrawn }: Props): ReactNode {
  const view = useRef<View>(null);
  const report = useEffectEvent(() => view.current && onDrawn(view.current));
  useEffect(() => {
    const frame = requestAnimationFrame(() => report());
    return () => cancelAnimationFrame(frame);
  }, []);

  const size = span(code) * Math.ceil(leastPixels / PixelRatio.get() / span(code));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View ref={view} collapsable={false} style={{ width: size, height: size }}>
        <Drawing code={code} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
