import { LAYERS, MAX_SHADOW_RECEIVER_HEIGHT, MIN_UPWARD_NORMAL_Y, SUN_DIRECTION } from '../../model/model-format';
import { CULLED_POSITION_GLSL, formatVec3, PRECISION_GLSL, type ShaderSource } from './glsl';
import { PART_GLSL } from './part-glsl';
import { BACKGROUND_GLSL, FADE_GLSL, GROUND_MASK_GLSL, LIGHTING_GLSL } from './shading-glsl';

export const XRAY_OPACITY = 0.25;

const vertexShader = /* glsl */ `
${PRECISION_GLSL}
${PART_GLSL}
in vec3 position;
in vec3 normal;
in vec2 surfaceWord;
in float placementIndex;

uniform mat4 projectionMatrix;
uniform mat4 viewMatrix;
uniform vec4 maskFrame;
uniform bool isBlended;
uniform bool isSelectionMask;

out vec3 vPosition;
out vec3 vNormal;
out vec4 vAlbedoAndGloss;
/** Sky visibility, sun visibility, extra fill, metalness. */
out vec4 vLighting;
/** Texture coordinates, stone contrast, mottle contrast. */
out vec4 vPattern;
/** Texture coordinates in the sun mask, then in the sky mask. */
out vec4 vMaskUvs;
/** Emissive, chain link, receives the ground masks, belongs to the building. */
out vec4 vFlags;
/** Presence, translucency, highlight, emphasis. */
out vec4 vState;

vec3 rotateAboutAxis(vec3 vector, vec3 axis, float angle) {
  return mix(axis * dot(axis, vector), vector, cos(angle)) + cross(axis, vector) * sin(angle);
}

void main() {
  gl_Position = ${CULLED_POSITION_GLSL};
  Part part = getPart(int(placementIndex), uvec2(surfaceWord));
  if (!part.isVisible || (isSelectionMask && part.highlight == 0.0)) return;
  vec4 finish = getMaterialTexel(part, 2);
  if (isBlended != (part.translucency + finish.z > 0.0)) return;

  vPosition = getWorldPosition(part, position);
  vNormal = rotateToWorld(part, normal);
  if (part.openFraction > 0.0) {
    vec3 origin = texelFetch(partTable, ivec2(1, part.index), 0).xyz;
    vec4 hinge = texelFetch(partTable, ivec2(2, part.index), 0);
    float angle = hinge.w * smoothstep(0.0, 1.0, part.openFraction);
    vPosition = origin + rotateAboutAxis(vPosition - origin, hinge.xyz, angle);
    vNormal = rotateAboutAxis(vNormal, hinge.xyz, angle);
  }
  gl_Position = projectionMatrix * (viewMatrix * vec4(vPosition, 1.0));

  vec4 pattern = getMaterialTexel(part, 1);
  vec2 patternPosition = abs(vNormal.y) > ${MIN_UPWARD_NORMAL_Y} ? vPosition.xz : vec2(vPosition.x - vPosition.z, vPosition.y * finish.w);
  vec3 sunDirection = ${formatVec3(SUN_DIRECTION)};
  vec2 shadowPosition = vPosition.xz - sunDirection.xz * vPosition.y / sunDirection.y;
  bool isMaskReceiver = vNormal.y > ${MIN_UPWARD_NORMAL_Y} && vPosition.y < ${MAX_SHADOW_RECEIVER_HEIGHT.toFixed(2)}
    && part.layerIndex >= ${LAYERS.indexOf('equipment')};

  vAlbedoAndGloss = getAlbedoAndGloss(part);
  vLighting = vec4(part.skyVisibility, part.sunVisibility, getExtraFill(part, gl_Position.w), finish.x);
  vPattern = vec4(patternPosition * pattern.w, pattern.xy);
  vMaskUvs = (vec4(shadowPosition, vPosition.xz) - maskFrame.xyxy) / maskFrame.zwzw;
  vFlags = vec4(finish.yz, float(isMaskReceiver), float(part.layerIndex == ${LAYERS.indexOf('building')}));
  vState = vec4(part.presence, part.translucency, part.highlight, part.emphasis);
}
`;

const fragmentShader = /* glsl */ `
${PRECISION_GLSL}
${BACKGROUND_GLSL}
${FADE_GLSL}
${LIGHTING_GLSL}
${GROUND_MASK_GLSL}
const float HIGHLIGHTED_XRAY_OPACITY = 0.45;
const float LOCATED_WALL_CLEARANCE = 0.88;
const float CLOSE_VIEW_WALL_CLEARANCE = 0.65;
const float EMISSIVE_GAIN = 1.2;
uniform vec3 cameraPosition;
uniform sampler2D patternTexture;
uniform bool isBlended;
uniform bool isSelectionMask;

in vec3 vPosition;
in vec3 vNormal;
in vec4 vAlbedoAndGloss;
in vec4 vLighting;
in vec4 vPattern;
in vec4 vMaskUvs;
in vec4 vFlags;
in vec4 vState;

out vec4 fragmentColor;

float getOpacity(float meshCoverage) {
  float opacity = mix(1.0, mix(${XRAY_OPACITY}, HIGHLIGHTED_XRAY_OPACITY, vState.z), vState.y);
  // Siding, walls and roof overlap, so they thin out in a close view and almost vanish around a located device.
  float wallClearance = max(LOCATED_WALL_CLEARANCE * effects.y, CLOSE_VIEW_WALL_CLEARANCE * distanceFade.z * vState.y);
  return opacity * mix(1.0, meshCoverage, vFlags.y) * (1.0 - wallClearance * vFlags.w);
}

void main() {
  vec4 pattern = vec4(0.5);
  if (vPattern.z + vPattern.w + vFlags.y > 0.0) pattern = texture(patternTexture, vPattern.xy, 0.8 * vFlags.y - 1.1);
  vec2 visibility = vLighting.yx;
  if (vFlags.z > 0.0) {
    vec2 groundVisibility = getGroundVisibility(vMaskUvs.xy, vMaskUvs.zw, 0.0);
    visibility = min(visibility, mix(vec2(1.0), groundVisibility, vFlags.z));
  }

  vec3 albedo = vAlbedoAndGloss.rgb * (1.0 + dot(pattern.rg - 0.5, vPattern.zw));
  Surface surface = Surface(albedo, vAlbedoAndGloss.a, vLighting.w, visibility.y, visibility.x, vLighting.z);
  vec3 radiance = getRadiance(surface, normalize(vNormal), normalize(cameraPosition - vPosition));
  vec3 color = applyXrayTint(applyToneCurve(mix(radiance, albedo * EMISSIVE_GAIN, vFlags.x)), vState.y);
  color = mix(getBackgroundColor(), color, vState.x * (1.0 - getFade(vPosition, vState.w)));

  // Except where it controls blending, alpha is the selection mask from which the outline is drawn.
  fragmentColor = vec4(color, isBlended && !isSelectionMask ? getOpacity(pattern.a) : vState.z);
}
`;

export const solidShader: ShaderSource = { vertexShader, fragmentShader };
