import type { ErrorBoundaryProps } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ScreenFrame } from '@/components/screen-frame';

export function RouteErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScreenFrame>
      <EmptyState
        isError
        icon={ZapOff}
        title="Something went wrong"
        message="This screen couldn't be shown, but everything you saved is still on this device."
        action={{ label: 'Try again', icon: RotateCcw, onPress: retry }}
      />
    </ScreenFrame>
  );
}
