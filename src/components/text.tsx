import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { joinQuantities } from '@/utils/join-quantities';

import { colors, fonts, typography, type TextVariant } from './theme';

const GREEK_RUN_PATTERN = /([\u0370-\u03ff]+)/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  ref?: Ref<NativeText>;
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

function applyNoBreakSpaces(children: ReactNode): ReactNode {
  if (typeof children === 'string') return joinQuantities(children);
  return Array.isArray(children) ? Children.map(children, applyNoBreakSpaces) : children;
}

/** Keeps each number on one line with its unit, except in `selectable` text, which must copy as it was typed. */
export function Text({
  variant = 'body',
  color = colors.textPrimary,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const isMonospaced = typography[variant].fontFamily === fonts.mono;
  const content = props.selectable ? children : applyNoBreakSpaces(children);
  return (
    <NativeText style={[typography[variant], { color }, style]} {...props}>
      {isMonospaced ? Children.map(content, applyGreekFont) : content}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  greek: { fontFamily: fonts.medium },
});
