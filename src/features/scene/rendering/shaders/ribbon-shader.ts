import { MAX_RIBBON_RADIUS, RIBBON_SEGMENT_TEXEL_COUNT } from '../../model/model-format';
import { CULLED_POSITION_GLSL, PRECISION_GLSL, type ShaderSource } from './glsl';
import { PART_GLSL } from './part-glsl';
import { BACKGROUND_GLSL, FADE_GLSL, LIGHTING_GLSL, SELECTION_GLSL } from './shading-glsl';
import { XRAY_OPACITY } from './solid-shader';
import { STRIP_GLSL } from './strip-glsl';

const vertexShader = /* glsl */ `
${PRECISION_GLSL}
${PART_GLSL}
${STRIP_GLSL}
const float MAX_UINT16 = 65535.0;
const float MIN_OUTLINED_SKY_VISIBILITY = 0.8;
const float THIN_WIDTH_EXPONENT = 0.62;
const float MIN_HIGHLIGHTED_WIDTH_POINTS = 0.9;
const float GLOW_TO_OUTLINE_RATIO = 2.6;
/** Only the detailed level has this attribute. */
in float placementIndex;

uniform highp usampler2D ribbonSegments;
uniform float outlineWidth;
uniform bool isDepthPass;

out vec3 vPosition;
out vec3 vTangent;
out vec4 vAlbedoAndGloss;
/** Sky visibility, sun visibility, extra fill, metalness. */
out vec4 vLighting;
/** In pixels: length, half width multiplied by depth, outline width, glow width. */
out vec4 vShape;
/** Opacity, translucency, highlight, emphasis. */
out vec4 vState;

uvec4 getSegmentTexel(int segmentIndex, int column) {
  return texelFetch(ribbonSegments, getRecordTexel(${RIBBON_SEGMENT_TEXEL_COUNT} * segmentIndex + column), 0);
}

void main() {
  gl_Position = ${CULLED_POSITION_GLSL};
  int segmentIndex = getQuadIndex();
  if (isDetailed) segmentIndex += int(texelFetch(placementTable, ivec2(1, int(placementIndex)), 0).w);
  vec4 startTexel = vec4(getSegmentTexel(segmentIndex, 0)) / MAX_UINT16;
  vec4 endTexel = vec4(getSegmentTexel(segmentIndex, 1));
  Part part = getPart(int(isDetailed ? placementIndex : endTexel.w), getSegmentTexel(segmentIndex, 2).xy);
  vec3 start = getWorldPosition(part, startTexel.xyz);
  vec3 end = getWorldPosition(part, endTexel.xyz / MAX_UINT16);
  float radius = startTexel.w * ${MAX_RIBBON_RADIUS.toFixed(2)};
  Strip strip = projectSegment(start, end);
  if (!part.isVisible || !strip.isInFront) return;

  // A ribbon that lies on a solid sees little sky, and leaves the outline to that solid.
  float highlight = part.highlight * step(MIN_OUTLINED_SKY_VISIBILITY, part.skyVisibility);
  float trueWidth = 2.0 * radius * focalLength / strip.depth;
  // Below one point, width shrinks more slowly than distance grows, so that wires stay visible in the overview.
  float width = max(max(trueWidth, pow(trueWidth, THIN_WIDTH_EXPONENT)), MIN_HIGHLIGHTED_WIDTH_POINTS * highlight) * pixelRatio;
  float halfWidth = 0.5 * max(width, 1.0);
  if (isDepthPass) {
    // Only the opaque core writes depth, and from behind the member, so that it cannot hide its own color pass.
    if (part.translucency == 0.0) emitStripVertex(strip, halfWidth - 0.5, 0.0, -0.02 - 4.0 * radius);
    return;
  }
  float outline = highlight * outlineWidth * pixelRatio * smoothstep(0.5, 5.0, trueWidth);
  float glowWidth = GLOW_TO_OUTLINE_RATIO * highlight * outlineWidth * pixelRatio;
  // Round caps close the joints of wide ribbons. On thin ones they would show as dots.
  float capLength = halfWidth > 1.0 && part.translucency == 0.0 ? halfWidth + 0.5 : 0.0;
  emitStripVertex(strip, halfWidth + glowWidth + 0.5, capLength, radius);

  float opacity = min(width, 1.0) * part.presence * mix(1.0, ${XRAY_OPACITY} + 0.5 * part.highlight, part.translucency);
  vPosition = mix(start, end, strip.fraction);
  vTangent = normalize(end - start + vec3(0.0, 0.000001, 0.0));
  vAlbedoAndGloss = getAlbedoAndGloss(part);
  vLighting = vec4(part.skyVisibility, part.sunVisibility, getExtraFill(part, strip.depth), getMaterialTexel(part, 2).x);
  vShape = vec4(strip.pixelLength, halfWidth * gl_Position.w, outline, glowWidth);
  vState = vec4(opacity, part.translucency, highlight * min(outlineWidth, 1.0), part.emphasis);
}
`;

const fragmentShader = /* glsl */ `
${PRECISION_GLSL}
${BACKGROUND_GLSL}
${FADE_GLSL}
${LIGHTING_GLSL}
${SELECTION_GLSL}

uniform vec3 cameraPosition;

in vec2 vStripPoint;
in vec3 vPosition;
in vec3 vTangent;
in vec4 vAlbedoAndGloss;
in vec4 vLighting;
in vec4 vShape;
in vec4 vState;

out vec4 fragmentColor;

/** Shades a cylinder at sine, from -1 to 1, across its width. */
vec3 shadeCylinder(float sine) {
  vec3 viewDirection = normalize(cameraPosition - vPosition);
  vec3 side = normalize(cross(viewDirection, vTangent));
  vec3 normal = side * sine + cross(vTangent, side) * sqrt(1.0 - sine * sine);
  Surface surface = Surface(vAlbedoAndGloss.rgb, vAlbedoAndGloss.a, vLighting.w, vLighting.x, vLighting.y, vLighting.z);
  return applyXrayTint(applyToneCurve(getRadiance(surface, normal, viewDirection)), vState.y);
}

void main() {
  vec2 point = vStripPoint * gl_FragCoord.w;
  float halfWidth = vShape.y * gl_FragCoord.w;
  float overshoot = point.x - clamp(point.x, 0.0, vShape.x);
  float edgeDistance = halfWidth + 0.5 - length(vec2(overshoot, point.y));
  float coverage = clamp(edgeDistance, 0.0, 1.0);
  float roundness = smoothstep(0.6, 2.5, halfWidth);
  vec3 color = shadeCylinder(clamp(point.y / halfWidth, -0.95, 0.95) * roundness);

  // A thin ribbon fades by opacity, so that it cannot cut a dark line through a nearer one.
  float fade = getFade(vPosition, vState.w);
  color = mix(color, getBackgroundColor(), fade * roundness);
  float opacity = vState.x * (1.0 - fade * (1.0 - roundness) / (1.0 - fade * roundness));

  // The outline stops at the segment's ends, where it would cover the adjoining segment.
  float glow = max(1.0 + edgeDistance / max(vShape.w, 0.001), 0.0);
  float outline = clamp(edgeDistance + vShape.z, 0.0, 1.0);
  float haloOpacity = float(overshoot == 0.0) * vState.z * max(outline, 0.3 * min(glow * glow, 1.0));
  vec3 haloColor = SELECTION_COLOR * mix(SELECTION_GLOW_TINT, vec3(1.0), outline);
  color = mix(mix(color, SELECTION_COLOR, 0.3 * vState.z * (1.0 - roundness)), haloColor, vState.z * (1.0 - coverage));
  fragmentColor = vec4(color, max(coverage, haloOpacity) * opacity);
}
`;

export const ribbonShader: ShaderSource = { vertexShader, fragmentShader };
