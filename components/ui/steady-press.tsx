import { memo, type ComponentType, type FunctionComponent } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { ControlProps } from './touchable';

/** A button's handler often changes with each key typed beside it. That alone does not redraw it. */
export function withSteadyPress<Props extends Pick<ControlProps, 'onPress'>>(
  Button: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Steady = memo(Button) as ComponentType<Props>;
  return function SteadyPress(props) {
    return <Steady {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
