import { colors } from '@/components/theme';

import { formatColor, PRECISION_GLSL, type ShaderSource } from './glsl';
import { QUAD_GLSL } from './quad-glsl';

const vertexShader = /* glsl */ `
${PRECISION_GLSL}
${QUAD_GLSL}
/** The radius is one meter plus this many points, so that the arc also shows in the overview. */
const float RADIUS_POINTS = 44.0;
uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;
uniform float focalLength;
uniform vec4 arc;

out vec2 vOffset;

void main() {
  vec4 center = viewMatrix * vec4(arc.xyz, 1.0);
  float radius = (1.0 - RADIUS_POINTS * center.z / focalLength) * arc.w;
  vOffset = 2.0 * getQuadCorner() - 1.0;
  gl_Position = projectionMatrix * (center + vec4(vOffset * radius, 0.0, 0.0));
}
`;

const fragmentShader = /* glsl */ `
${PRECISION_GLSL}
const vec3 CORE_COLOR = vec3(1.0, 0.95, 0.9);
const float RAY_SHARPNESS = 36.0;
in vec2 vOffset;

out vec4 fragmentColor;

float getRayIntensity(vec2 direction, float rayLength) {
  float axialFalloff = max(1.0 - abs(dot(vOffset, direction)) / rayLength, 0.0);
  return axialFalloff * axialFalloff * max(1.0 - RAY_SHARPNESS * abs(dot(vOffset, vec2(-direction.y, direction.x))), 0.0);
}

void main() {
  float radius = length(vOffset);
  float falloff = max(1.0 - radius, 0.0);
  float rays = getRayIntensity(vec2(0.97, 0.26), 1.0) + getRayIntensity(vec2(-0.26, 0.97), 0.85)
    + getRayIntensity(vec2(0.5, 0.87), 0.5) + getRayIntensity(vec2(-0.87, 0.5), 0.55);
  float core = 1.0 - smoothstep(0.05, 0.24, radius);
  vec3 halo = ${formatColor(colors.fault)} * 1.3 * falloff * falloff * falloff;
  fragmentColor = vec4(halo + CORE_COLOR * (core + rays), 0.3 * falloff * falloff);
}
`;

/** The flash at a fault, in premultiplied color. */
export const arcShader: ShaderSource = { vertexShader, fragmentShader };
