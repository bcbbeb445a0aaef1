import type { ReactElement, ReactNode } from 'react';

import { ScreenFrame } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface StackScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
}

/** A screen of the root stack: back header and unpadded content. */
export function StackScreen({ children, ...headerProps }: StackScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      {children}
    </ScreenFrame>
  );
}
