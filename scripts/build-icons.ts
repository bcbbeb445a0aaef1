// Draws the app icons and the splash image. The mark is an S formed by a conductor and an open disconnect switch.

import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { colors } from '@/components/theme';

const OUTPUT_DIRECTORY = 'assets/icons';
const CANVAS_SIZE = 1024;
const FAVICON_SIZE = 96;
const SKY_COLOR = '#223A58';

/** Android masks an adaptive icon to as little as a circle of 66/108 of its width. */
const ADAPTIVE_MARK_SCALE = 0.64;
const FAVICON_MARK_SCALE = 1.3;

// The mark's dimensions are in pixels, with the origin at the center of the canvas.
const CONDUCTOR_WIDTH = 80;
const BEND_RADIUS = 130;
const TAIL_X = 186;
const TERMINAL_RADIUS = 70;
const TERMINAL_HOLE_RADIUS = 27;
const BLADE_LENGTH = 290;
const BLADE_WIDTH = 58;
const BLADE_RISE_DEG = 9;
/** The slope of the line from the hinge to the jaw. Both bends are tangent to it. */
const SPINE_ANGLE_RAD = 0.3;

const HINGE_X = (-BLADE_LENGTH / 2) * Math.cos(SPINE_ANGLE_RAD);
const HINGE_Y = (-BLADE_LENGTH / 2) * Math.sin(SPINE_ANGLE_RAD);
const TAIL_Y = HINGE_Y - BEND_RADIUS * (1 + Math.cos(SPINE_ANGLE_RAD));

/** The upper half of the S, from its tail to the hinge. */
function drawConductor(color: string): string {
  const bendStartX = HINGE_X + BEND_RADIUS * Math.sin(SPINE_ANGLE_RAD);
  const bend = `A${BEND_RADIUS} ${BEND_RADIUS} 0 0 0 ${HINGE_X} ${HINGE_Y}`;
  return `
    <path d="M${TAIL_X} ${TAIL_Y} H${bendStartX} ${bend}" stroke="${color}" stroke-width="${CONDUCTOR_WIDTH}"/>
    <circle cx="${HINGE_X}" cy="${HINGE_Y}" r="${TERMINAL_RADIUS}" fill="${color}"/>`;
}

function drawMark(scale: number, singleColor?: string): string {
  return `
    <mask id="holes" maskUnits="userSpaceOnUse" x="-50%" y="-50%">
      <circle r="${CANVAS_SIZE}" fill="white"/>
      <circle cx="${HINGE_X}" cy="${HINGE_Y}" r="${TERMINAL_HOLE_RADIUS}"/>
      <circle cx="${-HINGE_X}" cy="${-HINGE_Y}" r="${TERMINAL_HOLE_RADIUS}"/>
    </mask>
    <g transform="scale(${scale})" mask="url(#holes)" fill="none" stroke-linecap="round">
      <path d="M0 0 H${BLADE_LENGTH}" stroke="${singleColor ?? colors.textPrimary}" stroke-width="${BLADE_WIDTH}"
        transform="translate(${HINGE_X} ${HINGE_Y}) rotate(${-BLADE_RISE_DEG})"/>
      ${drawConductor(singleColor ?? colors.highVoltage)}
      <g transform="rotate(180)">${drawConductor(singleColor ?? colors.mediumVoltage)}</g>
    </g>`;
}

function drawBackground(): string {
  return `
    <radialGradient id="sky" gradientUnits="userSpaceOnUse" cx="0" cy="${-CANVAS_SIZE / 3}" r="${CANVAS_SIZE}">
      <stop stop-color="${SKY_COLOR}"/>
      <stop offset="1" stop-color="${colors.background}"/>
    </radialGradient>
    <circle r="${CANVAS_SIZE}" fill="url(#sky)"/>`;
}

function renderLayers(...layers: string[]): Sharp {
  const viewBox = [-CANVAS_SIZE / 2, -CANVAS_SIZE / 2, CANVAS_SIZE, CANVAS_SIZE].join(' ');
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers.join('')}</svg>`));
}

async function buildIcons(): Promise<void> {
  const imagesByName = {
    // The App Store rejects an icon with an alpha channel.
    icon: renderLayers(drawBackground(), drawMark(1)).removeAlpha(),
    'adaptive-background': renderLayers(drawBackground()),
    'adaptive-foreground': renderLayers(drawMark(ADAPTIVE_MARK_SCALE)),
    'adaptive-monochrome': renderLayers(drawMark(ADAPTIVE_MARK_SCALE, 'white')),
    splash: renderLayers(drawMark(1)),
    favicon: renderLayers(drawBackground(), drawMark(FAVICON_MARK_SCALE)).resize(FAVICON_SIZE),
  };
  for (const [name, image] of Object.entries(imagesByName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void buildIcons();
