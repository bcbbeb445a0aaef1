import { colors } from '@/components/theme';

import { SUN_DIRECTION } from '../../model/model-format';
import { formatColor, formatVec3 } from './glsl';

/** For fragment shaders. Colors are sRGB. */
export const BACKGROUND_GLSL = /* glsl */ `
const vec2 GLOW_CENTER_UV = vec2(0.5, 0.56);
uniform vec2 resolution;

vec3 getBackgroundColor() {
  float radius = length(gl_FragCoord.xy / resolution - GLOW_CENTER_UV);
  return mix(${formatColor(colors.sceneGlow)}, ${formatColor(colors.background)}, smoothstep(-0.1, 0.72, radius));
}
`;

export const SELECTION_GLSL = /* glsl */ `
const vec3 SELECTION_COLOR = ${formatColor(colors.selection)};
const vec3 SELECTION_GLOW_TINT = vec3(0.45, 0.7, 1.0);
`;

/** Returns how far a surface fades into the background, from its distance to the camera's target and the selection. */
export const FADE_GLSL = /* glsl */ `
uniform vec3 focusPoint;
uniform vec3 distanceFade;
/** Dimming of the surroundings, and 1 while the walls clear the view of an interior device. */
uniform vec2 effects;

float getFade(vec3 position, float emphasis) {
  float remoteness = smoothstep(distanceFade.x, distanceFade.y, distance(position, focusPoint));
  float visibility = (1.0 - remoteness * distanceFade.z) * (1.0 - effects.x * (1.0 - 0.6 * remoteness * distanceFade.z));
  return (1.0 - visibility) * (1.0 - emphasis);
}
`;

/** Lighting is linear, and `applyToneCurve` converts it to sRGB. */
export const LIGHTING_GLSL = /* glsl */ `
const vec3 SUN_DIRECTION = ${formatVec3(SUN_DIRECTION)};
const vec3 SUN_COLOR = vec3(1.0, 0.8, 0.54) * 1.7;
const vec3 SKY_COLOR = vec3(0.48, 0.68, 1.0) * 0.52;
const vec3 GROUND_COLOR = vec3(1.0, 0.9, 0.8) * 0.13;
const vec3 FILL_COLOR = vec3(0.08, 0.1, 0.13);
const vec3 EXTRA_FILL_COLOR = vec3(0.3, 0.27, 0.22);
/** The environment that glossy surfaces reflect. */
const vec3 REFLECTED_GROUND_COLOR = vec3(0.07, 0.07, 0.08);
const vec3 REFLECTED_HORIZON_COLOR = vec3(0.85, 0.88, 0.95);
const vec3 REFLECTED_ZENITH_COLOR = vec3(0.3, 0.46, 0.78);
const vec3 GLAZE_COLOR = vec3(0.5, 0.56, 0.64);
const vec3 XRAY_TINT = vec3(0.55, 0.74, 0.98);
const float MAX_LINEAR_RADIANCE = 0.6;

/** Adreno drivers give struct members in a fragment shader 16 bits, so keep positions out of this one. */
struct Surface {
  vec3 albedo;
  float gloss;
  float metalness;
  float skyVisibility;
  float sunVisibility;
  float extraFill;
};

vec3 getRadiance(Surface surface, vec3 normal, vec3 viewDirection) {
  float facing = clamp(dot(normal, viewDirection), 0.0, 1.0);
  float sunCosine = max(dot(normal, SUN_DIRECTION), 0.0);
  vec3 ambient = mix(GROUND_COLOR, SKY_COLOR, 0.5 + 0.5 * normal.y) * surface.skyVisibility;
  float backlight = max(0.2 - 0.9 * dot(viewDirection, SUN_DIRECTION), 0.0);
  vec3 fillColor = FILL_COLOR + EXTRA_FILL_COLOR * (surface.extraFill + backlight);
  vec3 fill = fillColor * facing * (0.3 + 0.7 * surface.skyVisibility);
  vec3 diffuse = surface.albedo * (SUN_COLOR * sunCosine * surface.sunVisibility + ambient + fill);

  float halfwayCosine = max(dot(normal, normalize(SUN_DIRECTION + viewDirection)), 0.001);
  float specular = 0.5 * surface.gloss * surface.gloss * pow(halfwayCosine, mix(10.0, 110.0, surface.gloss));
  // A second highlight, from above the camera, keeps porcelain glossy in the shade.
  float glazeCosine = dot(normal, normalize(viewDirection + vec3(0.0, 0.6, 0.0)));
  float glaze = 0.7 * max(surface.gloss - 0.8, 0.0) * smoothstep(0.96, 1.0, glazeCosine);

  float reflectedHeight = 2.0 * facing * normal.y - viewDirection.y;
  vec3 sky = mix(REFLECTED_HORIZON_COLOR, REFLECTED_ZENITH_COLOR, clamp(reflectedHeight * 1.6, 0.0, 1.0));
  vec3 environment = mix(REFLECTED_GROUND_COLOR, sky, smoothstep(-0.25, 0.08, reflectedHeight));
  float rim = (1.0 - facing) * (1.0 - facing) * (1.0 - facing);
  vec3 reflectance = mix(vec3(surface.gloss * (0.035 + 0.3 * rim)), 0.55 * surface.albedo, surface.metalness);

  return diffuse * (1.0 - 0.42 * surface.metalness)
    + SUN_COLOR * specular * surface.sunVisibility
    + GLAZE_COLOR * glaze * surface.skyVisibility
    + environment * reflectance * surface.skyVisibility;
}

/** Linear to MAX_LINEAR_RADIANCE, then a shoulder, an approximation of gamma 2.2 and a slight S-curve. */
vec3 applyToneCurve(vec3 radiance) {
  vec3 excess = max(radiance - MAX_LINEAR_RADIANCE, 0.0);
  vec3 root = sqrt(clamp(radiance, 0.0, MAX_LINEAR_RADIANCE) + excess / (1.0 + 2.0 * excess));
  vec3 color = min(mix(root, sqrt(root), 0.13), 1.0);
  return mix(color, color * color * (3.0 - 2.0 * color), 0.3);
}

/** Gives an sRGB color the blue cast of X-Ray. */
vec3 applyXrayTint(vec3 color, float translucency) {
  return mix(color, XRAY_TINT * (0.5 + 0.65 * color.g), translucency);
}
`;

/** Channel R of a mask holds tall casters, and G holds low ones. */
export const GROUND_MASK_GLSL = /* glsl */ `
const float SUN_MASK_LOD_BIAS = -0.75;
const float MAX_SKY_OCCLUSION = 0.85;
uniform sampler2D sunMask;
uniform sampler2D skyMask;

/** Returns sun and sky visibility. lowCasterWeight is 1 on the terrain and 0 on top of a pad. */
vec2 getGroundVisibility(vec2 sunUv, vec2 skyUv, float lowCasterWeight) {
  vec2 weights = vec2(1.0, lowCasterWeight);
  vec2 sun = texture(sunMask, sunUv, SUN_MASK_LOD_BIAS).rg * weights;
  vec2 sky = 1.0 - textureLod(skyMask, skyUv, 0.0).rg * weights * MAX_SKY_OCCLUSION;
  return vec2(max(1.0 - sun.x - sun.y, 0.0), sky.x * sky.y);
}
`;
