import { colors } from '@/components/theme';

import { FLOW_SEGMENT_TEXEL_COUNT } from '../../model/model-format';
import { CULLED_POSITION_GLSL, formatColor, PRECISION_GLSL, type ShaderSource } from './glsl';
import { FADE_GLSL } from './shading-glsl';
import { STRIP_GLSL } from './strip-glsl';

const vertexShader = /* glsl */ `
${PRECISION_GLSL}
${STRIP_GLSL}
${FADE_GLSL}
/** In meters. Lifts the glow out of a rigid bus or blade. */
const float DEPTH_BIAS = 0.24;
const float MEDIUM_VOLTAGE_SIZE_RATIO = 0.68;
const float FAULTED_SIZE_RATIO = 1.3;
/** The half width is the sum of a screen size and a world size, up to a limit. */
const float HALF_WIDTH_POINTS = 3.6;
const float HALF_WIDTH_METERS = 0.17;
const float MAX_HALF_WIDTH_POINTS = 26.0;
uniform sampler2D flowSegments;
uniform sampler2D flowStates;
uniform float focalLength;
uniform float pulsePhase;

/** sRGB color and opacity. */
out vec4 vColor;
/** Position in pulse periods, pulse strength, steady glow. */
out vec3 vPulse;
/** In pixels, multiplied by depth. */
out float vHalfWidth;

vec4 getSegmentTexel(int column) {
  return texelFetch(flowSegments, getRecordTexel(${FLOW_SEGMENT_TEXEL_COUNT} * getQuadIndex() + column), 0);
}

void main() {
  gl_Position = ${CULLED_POSITION_GLSL};
  vec4 segmentStart = getSegmentTexel(0);
  vec4 segmentEnd = getSegmentTexel(1);
  vec4 state = texelFetch(flowStates, ivec2(0, int(getSegmentTexel(2).x)), 0);
  Strip strip = projectSegment(segmentStart.xyz, segmentEnd.xyz);
  if (state.x == 0.0 || !strip.isInFront) return;

  float direction = state.y;
  bool isHighVoltage = state.z > 0.5;
  bool isFaulted = state.w > 0.5;
  float pointsPerMeter = focalLength / strip.depth;
  float sizeRatio = (isHighVoltage ? 1.0 : MEDIUM_VOLTAGE_SIZE_RATIO) * (isFaulted ? FAULTED_SIZE_RATIO : 1.0);
  float halfWidth = min(HALF_WIDTH_POINTS + HALF_WIDTH_METERS * pointsPerMeter, MAX_HALF_WIDTH_POINTS) * sizeRatio * pixelRatio;
  emitStripVertex(strip, halfWidth, 0.0, DEPTH_BIAS);

  vec4 point = mix(segmentStart, segmentEnd, strip.fraction);
  vec3 voltageColor = isHighVoltage ? ${formatColor(colors.highVoltage)} : ${formatColor(colors.mediumVoltage)};
  vec3 faultColor = ${formatColor(colors.fault)} * vec3(1.0, 0.62, 0.66);
  vColor = vec4(isFaulted ? faultColor : voltageColor, 1.0 - getFade(point.xyz, isFaulted ? 1.0 : 0.3));
  float metersPerPulse = isHighVoltage ? 10.0 : 7.0;
  vPulse = vec3(direction * point.w / metersPerPulse - pulsePhase, abs(direction), isFaulted ? 0.6 : 0.0);
  vHalfWidth = halfWidth * gl_Position.w;
}
`;

const fragmentShader = /* glsl */ `
${PRECISION_GLSL}
const float PULSE_START_PHASE = 0.45;
const float PULSE_PEAK_PHASE = 0.94;
in vec2 vStripPoint;
in vec4 vColor;
in vec3 vPulse;
in float vHalfWidth;

out vec4 fragmentColor;

void main() {
  // A pulse has a long tail and a short head, so a still frame also shows its direction.
  float phase = fract(vPulse.x);
  float pulse = smoothstep(PULSE_START_PHASE, PULSE_PEAK_PHASE, phase);
  float intensity = mix(vPulse.z, 1.0, pulse * pulse * (1.0 - smoothstep(PULSE_PEAK_PHASE, 1.0, phase)) * vPulse.y);

  float offset = abs(vStripPoint.y) / vHalfWidth;
  float halfWidth = vHalfWidth * gl_FragCoord.w;
  float coreRadius = mix(0.12, 0.3, intensity);
  float core = clamp((coreRadius - offset) * halfWidth + 0.5, 0.0, 1.0) * mix(0.88, 1.0, intensity);
  float glow = (1.0 - offset) * (1.0 - offset) * mix(0.2, 0.8, intensity) * (1.0 - core);
  vec3 coreColor = mix(vColor.rgb, vec3(1.0), 0.85 * intensity * intensity * max(1.0 - offset / coreRadius, 0.0));
  // Premultiplied: the core covers the conductor, and the glow is partly additive.
  fragmentColor = vec4(coreColor * core + vColor.rgb * glow, core + 0.6 * glow) * vColor.a;
}
`;

export const flowShader: ShaderSource = { vertexShader, fragmentShader };
