import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render';

/** Sends the layout event without which the single-line diagram draws nothing. */
export async function layOutDiagram() {
  fireEvent(screen.getByLabelText('Single-line diagram'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 720 } },
  });
  await advanceTime(0);
}
