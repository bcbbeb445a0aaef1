import { readFileSync } from 'node:fs';

import { applyOpacity, colors, fonts } from '@/components/theme';

import { FIGURE_SIZE, type Callout, type Figure } from './figure';
import { ARROWHEAD_MARKER, drawCircle, drawLine, getOutline, textStyles } from './svg';

const FONT_MODULES = {
  [fonts.regular]: '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  [fonts.medium]: '@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf',
  [fonts.semibold]: '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  [fonts.mono]: '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
};

const FONT_FACES = Object.entries(FONT_MODULES).map(([family, moduleName]) => {
  const base64 = readFileSync(require.resolve(moduleName), 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;
});

const LABEL_TRANSLATIONS = { top: '-50% -100%', right: '0 -50%', bottom: '-50% 0', left: '-100% -50%' };

/** The dark casing keeps a leader line visible over light equipment. */
function drawLeaderLine({ position, target }: Callout): string[] {
  return [
    drawLine(`M${position} L${target}`, applyOpacity(colors.background, 0.6), 1.9),
    drawLine(`M${position} L${target}`, colors.textPrimary, 0.7),
    drawCircle(target, 1.9, colors.textPrimary, getOutline(colors.background, 0.9)),
  ];
}

function createLabel({ label, position: [x, y], side }: Callout): string {
  return `<p style="left: ${x}px; top: ${y}px; translate: ${LABEL_TRANSLATIONS[side]}">${label}</p>`;
}

/** Returns an HTML document that shows the figure at one CSS pixel per unit. */
export function createFigurePage({ artwork, callouts }: Figure): string {
  return `<!doctype html>
    <style>
      ${FONT_FACES.join('\n')}
      body { margin: 0; overflow: hidden; background: ${colors.surface}; }
      svg { display: block; stroke-linecap: round; stroke-linejoin: round; }
      p {
        position: absolute; margin: 0; padding: 2px 5px 3px; border-radius: 5px;
        background: ${applyOpacity(colors.background, 0.9)}; box-shadow: 0 0 0 0.6px ${colors.borderStrong};
        font: ${textStyles.label['font-size']}px/14px ${textStyles.label['font-family']};
        color: ${textStyles.label.fill}; text-align: center; white-space: pre;
      }
    </style>
    <svg viewBox="0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}">
      ${ARROWHEAD_MARKER}${artwork}${callouts.flatMap(drawLeaderLine).join('')}
    </svg>
    ${callouts.map(createLabel).join('')}`;
}
