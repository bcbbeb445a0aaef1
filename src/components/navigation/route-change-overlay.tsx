import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DoubleTapOverlay } from '../double-tap-guard';

/** Keeps the second tap of a double tap off the screen that the first tap opened or returned to. */
export function RouteChangeOverlay(): ReactElement | null {
  const pathname = usePathname();
  const [launchPathname, setLaunchPathname] = useState<string | undefined>(pathname);
  if (launchPathname !== undefined && launchPathname !== pathname) setLaunchPathname(undefined);

  return launchPathname === undefined ? <DoubleTapOverlay key={pathname} /> : null;
}
