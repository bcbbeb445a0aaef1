import type { ReactElement, ReactNode } from 'react';

import { PinnedFooter } from './pinned-footer';
import { ScreenFrame } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface StackScreenProps extends ScreenHeaderProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen of the root stack: back header, unpadded content and an optional footer. */
export function StackScreen({ footer, children, ...headerProps }: StackScreenProps): ReactElement {
  return (
    <ScreenFrame bottomBar={footer ? <PinnedFooter>{footer}</PinnedFooter> : undefined}>
      <ScreenHeader {...headerProps} />
      {children}
    </ScreenFrame>
  );
}
