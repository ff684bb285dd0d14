import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const armingMs = 600;

/** Keeps a button from fingers until it can have been seen. Keys and screen readers pass. */
export function SlowToArm({ children }: { children: ReactNode }): ReactNode {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const arming = setTimeout(() => setArmed(true), armingMs);
    return () => clearTimeout(arming);
  }, []);
  return (
    <View collapsable={false} style={[styles.grow, !armed && styles.unarmed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  unarmed: { pointerEvents: 'box-only' },
});
