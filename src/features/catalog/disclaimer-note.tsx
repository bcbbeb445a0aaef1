import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '@/components/text';
import { colors } from '@/components/theme';

import { DISCLAIMER } from './disclaimer';

/** The small print at the end of a page that cites standards. `caveat` precedes the disclaimer. */
export function DisclaimerNote({ caveat, style }: { caveat?: string; style?: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text variant="caption" color={colors.textTertiary} style={style}>
      {caveat ? `${caveat} ${DISCLAIMER}` : DISCLAIMER}
    </Text>
  );
}
