import { PRECISION_GLSL, type ShaderSource } from './glsl';
import { QUAD_GLSL } from './quad-glsl';
import { BACKGROUND_GLSL, SELECTION_GLSL } from './shading-glsl';

/** Stretches the unit square over the view, just inside the far plane. */
const vertexShader = /* glsl */ `
${PRECISION_GLSL}
${QUAD_GLSL}
const float FAR_DEPTH = 0.99999;
out vec2 vUv;

void main() {
  vUv = getQuadCorner();
  gl_Position = vec4(2.0 * vUv - 1.0, FAR_DEPTH, 1.0);
}
`;

export const backgroundShader: ShaderSource = {
  vertexShader,
  fragmentShader: /* glsl */ `
${PRECISION_GLSL}
${BACKGROUND_GLSL}
out vec4 fragmentColor;

void main() {
  // The R2 low-discrepancy sequence hides the 8-bit steps of the gradient.
  float dither = fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5;
  fragmentColor = vec4(getBackgroundColor() + dither * 1.5 / 255.0, 0.0);
}
`,
};

/** Blurs the selection mask, which is the scene's alpha channel, over a disc. */
export const selectionGlowShader: ShaderSource = {
  vertexShader,
  fragmentShader: /* glsl */ `
${PRECISION_GLSL}
const int SAMPLE_COUNT = 16;
const float RADIUS_POINTS = 7.0;
/** Rotates by the golden angle. */
const mat2 SAMPLE_ROTATION = mat2(-0.7373688, 0.6754903, -0.6754903, -0.7373688);

uniform sampler2D sceneTexture;
uniform vec2 resolution;
uniform float pixelRatio;

in vec2 vUv;

out vec4 fragmentColor;

void main() {
  vec2 direction = vec2(RADIUS_POINTS * pixelRatio, 0.0);
  float sum = 0.0;
  for (int index = 0; index < SAMPLE_COUNT; index++) {
    vec2 offset = direction * sqrt((float(index) + 0.5) / float(SAMPLE_COUNT));
    sum += textureLod(sceneTexture, vUv + offset / resolution, 0.0).a;
    direction = SAMPLE_ROTATION * direction;
  }
  fragmentColor = vec4(sum / float(SAMPLE_COUNT));
}
`,
};

/** Smooths edges along their direction, since Android has no multisampling, and draws the selection outline. */
export const compositeShader: ShaderSource = {
  vertexShader,
  fragmentShader: /* glsl */ `
${PRECISION_GLSL}
${SELECTION_GLSL}
const vec3 LUMA_WEIGHTS = vec3(0.36, 0.53, 0.11);
const float MIN_EDGE_CONTRAST = 0.045;

const float MIN_RELATIVE_EDGE_CONTRAST = 0.14;
/** At 22.5 degrees. With its mirror image and their quarter turns, it gives eight evenly spaced directions. */
const vec2 OUTLINE_DIRECTION = vec2(0.92, 0.38);
uniform sampler2D sceneTexture;
uniform sampler2D glowTexture;
uniform vec2 resolution;
uniform float pixelRatio;
uniform float outlineWidth;
uniform bool hasOutline;

in vec2 vUv;

out vec4 fragmentColor;

vec4 sampleScene(vec2 pixelOffset) {
  return textureLod(sceneTexture, vUv + pixelOffset / resolution, 0.0);
}

/** Returns samples at pixelOffset and at its three quarter turns. */
mat4 sampleCross(vec2 pixelOffset) {
  vec2 turnedOffset = vec2(-pixelOffset.y, pixelOffset.x);
  return mat4(sampleScene(pixelOffset), sampleScene(turnedOffset), sampleScene(-pixelOffset), sampleScene(-turnedOffset));
}

vec4 getSmoothedColor() {
  vec4 lumas = vec4(LUMA_WEIGHTS, 0.0) * sampleCross(vec2(0.5));
  float minLuma = min(min(lumas.x, lumas.y), min(lumas.z, lumas.w));
  float maxLuma = max(max(lumas.x, lumas.y), max(lumas.z, lumas.w));
  if (maxLuma - minLuma < max(MIN_EDGE_CONTRAST, MIN_RELATIVE_EDGE_CONTRAST * maxLuma)) return sampleScene(vec2(0.0));

  vec2 edge = vec2(dot(lumas, vec4(-1.0, -1.0, 1.0, 1.0)), dot(lumas, vec4(1.0, -1.0, -1.0, 1.0)));
  edge /= max(length(edge), 0.0001);
  vec2 longEdge = clamp(edge / (8.0 * min(abs(edge.x), abs(edge.y)) + 0.0001), -2.0, 2.0);
  vec4 shortBlend = 0.5 * (sampleScene(0.5 * edge) + sampleScene(-0.5 * edge));
  vec4 longBlend = 0.5 * shortBlend + 0.25 * (sampleScene(1.5 * longEdge) + sampleScene(-1.5 * longEdge));
  float luma = dot(longBlend.rgb, LUMA_WEIGHTS);
  return luma < minLuma || luma > maxLuma ? shortBlend : longBlend;
}

vec3 applyOutline(vec4 color) {
  float glow = textureLod(glowTexture, vUv, 0.0).r;
  if (glow == 0.0 || color.a == 1.0) return color.rgb;
  float radius = outlineWidth * pixelRatio;
  vec4 alphaChannel = vec4(0.0, 0.0, 0.0, 1.0);
  vec4 masks = max(alphaChannel * sampleCross(OUTLINE_DIRECTION * radius), alphaChannel * sampleCross(OUTLINE_DIRECTION.yx * radius));
  float outline = max(max(max(masks.x, masks.y), max(masks.z, masks.w)) - color.a, 0.0);
  // A gap that the selection almost surrounds gets no outline, which keeps the line on the silhouette.
  float exposure = 1.0 - smoothstep(0.6, 0.85, glow);
  vec3 glowColor = SELECTION_COLOR * SELECTION_GLOW_TINT * 0.8 * max(glow - color.a, 0.0);
  return mix(color.rgb + glowColor * exposure, SELECTION_COLOR, outline * exposure);
}

void main() {
  vec4 color = getSmoothedColor();
  if (hasOutline) color.rgb = applyOutline(color);
  fragmentColor = vec4(color.rgb, 1.0);
}
`,
};
