import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, typography, type TextVariant } from './theme';

const GREEK_RUN_PATTERN = /([\u0370-\u03ff]+)/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
}

/** IBM Plex Mono has no Greek letters, so φ, Ω and Δ are set in IBM Plex Sans instead of a system font. */
function applyGreekFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !GREEK_RUN_PATTERN.test(child)) return child;
  return child.split(GREEK_RUN_PATTERN).map((run, index) =>
    GREEK_RUN_PATTERN.test(run) ? (
      <NativeText key={index} style={styles.greek}>
        {run}
      </NativeText>
    ) : (
      run
    ),
  );
}

export function Text({
  variant = 'body',
  color = colors.textPrimary,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const isMonospaced = typography[variant].fontFamily === fonts.mono;
  return (
    <NativeText style={[typography[variant], { color }, style]} {...props}>
      {isMonospaced ? Children.map(children, applyGreekFont) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  greek: { fontFamily: fonts.medium },
});
