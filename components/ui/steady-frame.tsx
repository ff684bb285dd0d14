import {
  createContext,
  memo,
  use,
  type ComponentType,
  type FunctionComponent,
  type ReactNode,
} from 'react';

/** Passes children around the frame that holds them, so that a key redraws them and not it. */
export function withSteadyFrame<Props extends { children?: ReactNode }>(
  Frame: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Content = createContext<ReactNode>(null);
  const Outlet = (): ReactNode => use(Content);
  const outlet = <Outlet />;
  const Steady = memo(Frame) as ComponentType<Props>;
  return function SteadyFrame(props) {
    return (
      <Content value={props.children}>
        <Steady {...props}>{outlet}</Steady>
      </Content>
    );
  };
}
