import { useRef, type ComponentProps, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ScrollContent } from '../scroll-content';
import { useRetainedScroll } from './use-retained-scroll';

interface RetainedScrollContentProps extends Omit<ComponentProps<typeof ScrollContent>, 'ref' | 'onScroll'> {
  /** Unique within the screen. */
  name: string;
}

/** A `ScrollContent` whose offset survives the suspension of its screen. */
export function RetainedScrollContent({ name, ...props }: RetainedScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const retainedScrollProps = useRetainedScroll(name, (y) => scrollViewRef.current?.scrollTo({ y, animated: false }));
  return <ScrollContent {...props} {...retainedScrollProps} ref={scrollViewRef} />;
}
