import { QUAD_GLSL } from './quad-glsl';

/** For vertex shaders: expands a world-space segment into a camera-facing strip whose width is set in pixels. */
export const STRIP_GLSL = /* glsl */ `
${QUAD_GLSL}
/** Keeps a clipped end just inside the near plane. */
const float NEAR_DEPTH_RATIO = 1.002;
uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;
uniform vec2 resolution;
uniform float pixelRatio;

/** Pixels along the strip from its start and across it from its center line, multiplied by depth. */
out vec2 vStripPoint;

struct Strip {
  bool isInFront;
  /** This vertex's position along the unclipped segment, from 0 to 1. */
  float fraction;
  float depth;
  vec2 startPixel;
  vec2 direction;
  float pixelLength;
};

vec2 projectToPixels(vec3 viewPosition) {
  vec4 clipPosition = projectionMatrix * vec4(viewPosition, 1.0);
  return 0.5 * resolution * clipPosition.xy / clipPosition.w;
}

float getNearDepth() {
  return NEAR_DEPTH_RATIO * projectionMatrix[3][2] / (projectionMatrix[2][2] - 1.0);
}

Strip projectSegment(vec3 worldStart, vec3 worldEnd) {
  vec3 start = (viewMatrix * vec4(worldStart, 1.0)).xyz;
  vec3 end = (viewMatrix * vec4(worldEnd, 1.0)).xyz;
  vec2 clearances = -vec2(start.z, end.z) - getNearDepth();
  float crossing = abs(clearances.x) / max(abs(clearances.x - clearances.y), 0.00001);
  vec2 fractions = vec2(clearances.x < 0.0 ? crossing : 0.0, clearances.y < 0.0 ? crossing : 1.0);
  vec2 startPixel = projectToPixels(mix(start, end, fractions.x));
  vec2 span = projectToPixels(mix(start, end, fractions.y)) - startPixel + vec2(0.001, 0.0);
  float fraction = mix(fractions.x, fractions.y, getQuadCorner().x);
  bool isInFront = max(clearances.x, clearances.y) > 0.0;
  return Strip(isInFront, fraction, -mix(start.z, end.z, fraction), startPixel, normalize(span), length(span));
}

/** halfWidth and capLength are in pixels. depthBias moves the strip toward the camera, in meters. */
void emitStripVertex(Strip strip, float halfWidth, float capLength, float depthBias) {
  vec2 point = mix(-vec2(capLength, halfWidth), vec2(strip.pixelLength + capLength, halfWidth), getQuadCorner());
  vec2 pixel = strip.startPixel + strip.direction * point.x + vec2(-strip.direction.y, strip.direction.x) * point.y;
  float depth = max(strip.depth - depthBias, getNearDepth());
  gl_Position = vec4(2.0 * depth * pixel / resolution, projectionMatrix[3][2] - projectionMatrix[2][2] * depth, depth);
  // Multiplying by gl_FragCoord.w in the fragment shader then interpolates linearly on the screen.
  vStripPoint = point * depth;
}
`;
