import { use, type ReactNode } from 'react';
import PortalConsumer from 'react-native-paper/src/components/Portal/PortalConsumer';
import PortalHost, { PortalContext } from 'react-native-paper/src/components/Portal/PortalHost';

export { PortalHost };

/** Paper's own `Portal` also passes on its themes, which it works out at start-up and nothing here uses. */
export function Portal({ children }: { children: ReactNode }): ReactNode {
  return <PortalConsumer manager={use(PortalContext)}>{children}</PortalConsumer>;
}
