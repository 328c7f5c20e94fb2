import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const pagerCommands = { setPage: jest.fn(), setPageWithoutAnimation: jest.fn() };

/** Replaces react-native-pager-view, whose commands need a native view. */
export default function PagerViewMock({
  ref,
  ...props
}: ViewProps & { ref?: Ref<typeof pagerCommands> }): ReactElement {
  useImperativeHandle(ref, () => pagerCommands);
  return <View {...props} />;
}
