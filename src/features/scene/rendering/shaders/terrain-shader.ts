import { MIN_UPWARD_NORMAL_Y } from '../../model/model-format';
import { CULLED_POSITION_GLSL, PRECISION_GLSL, type ShaderSource } from './glsl';
import { PART_GLSL } from './part-glsl';
import { BACKGROUND_GLSL, FADE_GLSL, GROUND_MASK_GLSL, LIGHTING_GLSL } from './shading-glsl';

// The terrain covers most pixels, so it has its own matte shader with per-vertex light directions.

const vertexShader = /* glsl */ `
${PRECISION_GLSL}
${PART_GLSL}
${LIGHTING_GLSL}
const float SIDE_DETAIL_UV_PER_METER = 0.2;
const float TOP_DETAIL_UV_PER_METER = 0.011;
in vec3 position;
in vec3 normal;
in vec2 surfaceWord;
in float placementIndex;

uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;
uniform vec4 maskFrame;

out vec3 vPosition;
out vec3 vSunRadiance;
out vec3 vSkyRadiance;
/** Texture coordinates in the pattern, then in the ground masks. */
out vec4 vUvs;
out vec3 vPatternContrast;
/** A second sample of the pattern: broad patches on top of the slab, and pebbles on its sides. */
out vec2 vDetailUv;
/** Translucency, and 1 on the sides of the slab. */
out vec2 vState;

void main() {
  gl_Position = ${CULLED_POSITION_GLSL};
  Part part = getPart(int(placementIndex), uvec2(surfaceWord));
  if (!part.isVisible) return;
  vPosition = getWorldPosition(part, position);
  gl_Position = projectionMatrix * (viewMatrix * vec4(vPosition, 1.0));

  vec3 worldNormal = rotateToWorld(part, normal);
  bool isSide = worldNormal.y < ${MIN_UPWARD_NORMAL_Y};
  vec3 albedo = getMaterialTexel(part, 0).rgb;
  vec4 pattern = getMaterialTexel(part, 1);
  vec2 sidePosition = vec2(vPosition.x - 0.7 * vPosition.z, (vPosition.y - 0.1) * getMaterialTexel(part, 2).w);
  vSunRadiance = albedo * SUN_COLOR * max(dot(worldNormal, SUN_DIRECTION), 0.2);
  vSkyRadiance = albedo * (mix(GROUND_COLOR, SKY_COLOR, 0.5 + 0.5 * worldNormal.y) + 0.5 * FILL_COLOR);
  vUvs = vec4((isSide ? sidePosition : vPosition.xz) * pattern.w, (vPosition.xz - maskFrame.xy) / maskFrame.zw);
  vDetailUv = isSide ? vec2(sidePosition.x, vPosition.y) * SIDE_DETAIL_UV_PER_METER : vPosition.xz * TOP_DETAIL_UV_PER_METER;
  vPatternContrast = pattern.xyz;
  vState = vec2(part.translucency, float(isSide));
}
`;

const fragmentShader = /* glsl */ `
${PRECISION_GLSL}
${BACKGROUND_GLSL}
${FADE_GLSL}
${LIGHTING_GLSL}
${GROUND_MASK_GLSL}
const vec3 ARC_GLOW_COLOR = vec3(0.34, 0.0, 0.012);
const float ARC_GLOW_RADIUS_SQUARED = 130.0;
const vec3 XRAY_BASE_COLOR = vec3(0.02, 0.05, 0.09);
const vec3 XRAY_LIT_COLOR = vec3(0.17, 0.3, 0.44);
const float XRAY_SLAB_OPACITY = 0.45;
const vec4 XRAY_EDGE_COLOR = vec4(0.42, 0.64, 0.88, 0.95);
uniform sampler2D patternTexture;
uniform float slabDepth;
uniform float pixelRatio;
uniform vec4 arc;

in vec3 vPosition;
in vec3 vSunRadiance;
in vec3 vSkyRadiance;
in vec4 vUvs;
in vec3 vPatternContrast;
in vec2 vDetailUv;
in vec2 vState;

out vec4 fragmentColor;

vec3 getTerrainRadiance() {
  vec3 pattern = texture(patternTexture, vUvs.xy, -1.1).rgb;
  vec2 detail = texture(patternTexture, vDetailUv).rg - 0.5;
  float variation = (1.0 + dot(pattern - 0.5, vPatternContrast)) * (1.0 + mix(0.4 * detail.g, 0.9 * detail.r, vState.y));
  vec2 visibility = mix(getGroundVisibility(vUvs.zw, vUvs.zw, 1.0), vec2(1.0), vState.y);
  vec2 centerOffset = vUvs.zw - 0.5;
  float sunFalloff = 1.04 - 0.95 * dot(centerOffset, centerOffset);
  // The glow is weaker in a close view, which it would otherwise saturate.
  vec2 arcOffset = vPosition.xz - arc.xz;
  float arcGlow = arc.w * smoothstep(-15.0, 28.0, distanceFade.x) / (1.0 + dot(arcOffset, arcOffset) / ARC_GLOW_RADIUS_SQUARED);
  vec3 radiance = vSunRadiance * sunFalloff * visibility.x * (0.4 + 0.6 * visibility.y) + vSkyRadiance * visibility.y;
  return (radiance + ARC_GLOW_COLOR * arcGlow * arcGlow) * variation;
}

/** Returns the strength of the line along the slab's upper edge, and of the fainter one along its lower edge. */
float getEdgeLine() {
  float pixelsPerMeter = 1.0 / max(length(vec2(dFdx(vPosition.y), dFdy(vPosition.y))), 0.00001);
  vec2 pixelDistances = vec2(-vPosition.y, vPosition.y + slabDepth) * pixelsPerMeter;
  return vState.y * dot(clamp(0.8 * pixelRatio + 1.0 - pixelDistances, 0.0, 1.0), vec2(0.75, 0.25));
}

void main() {
  vec3 color = applyToneCurve(getTerrainRadiance());
  vec4 tint = vec4(XRAY_BASE_COLOR + XRAY_LIT_COLOR * (color.g + 0.3 * vState.y), XRAY_SLAB_OPACITY);
  vec4 translucentColor = mix(tint, XRAY_EDGE_COLOR, getEdgeLine());
  vec4 blendedColor = mix(vec4(color, 1.0), translucentColor, vState.x);
  fragmentColor = vec4(mix(blendedColor.rgb, getBackgroundColor(), getFade(vPosition, 0.0)), blendedColor.a);
  // The opaque pass does not blend, and its alpha clears the selection mask.
  if (vState.x == 0.0) fragmentColor.a = 0.0;
}
`;

export const terrainShader: ShaderSource = { vertexShader, fragmentShader };
