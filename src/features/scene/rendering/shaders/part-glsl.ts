import { Color } from 'three';

import { colors } from '@/components/theme';

import { LAYERS, SURFACE_FIELDS, type BitField } from '../../model/model-format';
import { formatVec3 } from './glsl';

function formatField({ offset, bitCount }: BitField, repeatIndexExpression = '0'): string {
  return `((word >> (${offset} + ${bitCount} * ${repeatIndexExpression})) & ${2 ** bitCount - 1}u)`;
}

function formatFraction(field: BitField, repeatIndexExpression?: string): string {
  return `float${formatField(field, repeatIndexExpression)} / ${2 ** field.bitCount - 1}.0`;
}

/** For vertex shaders: resolves a surface word through the lookup tables. TABLE_WIDTHS documents their columns. */
export const PART_GLSL = /* glsl */ `
const float MAX_OPEN_TINT = 0.94;
const float MAX_FAULT_TINT = 0.97;
const float INTERIOR_FILL = 0.7;
const float DISTANT_EQUIPMENT_FILL = 2.0;
const float DISTANT_SUPPORT_FILL = 0.6;
uniform sampler2D placementTable;
uniform sampler2D partTable;
uniform sampler2D materialTable;
uniform sampler2D deviceStates;
uniform vec2 layerStates[${LAYERS.length}];
uniform vec4 coarseFrame;
uniform bool isDetailed;
uniform float focalLength;

struct Part {
  bool isVisible;
  int index;
  int layerIndex;
  int materialIndex;
  /** World position of quantized zero, and meters per quantized unit. */
  vec4 frame;
  /** Cosine and sine of the placement's rotation about Y. */
  vec2 rotation;
  float skyVisibility;
  float sunVisibility;
  float presence;
  float translucency;
  float highlight;
  float emphasis;
  float openFraction;
  float faultTint;
  float openTint;
};

Part getPart(int placementIndex, uvec2 wordHalves) {
  uint word = wordHalves.x | (wordHalves.y << 16);
  vec4 frame = coarseFrame;
  if (isDetailed) frame = texelFetch(placementTable, ivec2(0, placementIndex), 0);
  vec4 placement = texelFetch(placementTable, ivec2(1, placementIndex), 0);
  int quarterTurns = int(placement.x);
  int index = int(placement.y) + int${formatField(SURFACE_FIELDS.partIndex)};
  vec4 identity = texelFetch(partTable, ivec2(0, index), 0);
  vec4 state = texelFetch(deviceStates, ivec2(0, int(identity.x)), 0);
  vec4 tints = texelFetch(deviceStates, ivec2(1, int(identity.x)), 0);
  int layerIndex = int(identity.y);
  vec2 layerState = layerStates[layerIndex];
  bool isStructure = layerIndex == ${LAYERS.indexOf('structure')};
  // Equals the cosine and sine for 0 to 3 quarter turns, without rounding error.
  vec2 rotation = vec2(abs(placement.x - 2.0) - 1.0, 1.0 - abs(placement.x - 1.0));
  return Part(
    state.x > 0.5 && layerState.x > 0.0 && isDetailed == (placement.z > 0.5),
    index,
    layerIndex,
    int${formatField(SURFACE_FIELDS.materialIndex)},
    frame,
    isDetailed ? rotation : vec2(1.0, 0.0),
    ${formatFraction(SURFACE_FIELDS.skyVisibility)},
    ${formatFraction(SURFACE_FIELDS.sunVisibility, 'quarterTurns')},
    layerState.x,
    isStructure ? max(layerState.y, tints.z) : layerState.y,
    state.y,
    state.z,
    state.w,
    isStructure ? 0.0 : tints.x,
    isStructure ? 0.0 : tints.y * (1.0 - identity.z)
  );
}

vec4 getMaterialTexel(Part part, int column) {
  return texelFetch(materialTable, ivec2(column, part.materialIndex), 0);
}

vec3 rotateToWorld(Part part, vec3 vector) {
  return vec3(dot(vector.xz, part.rotation), vector.y, vector.z * part.rotation.x - vector.x * part.rotation.y);
}

vec3 getWorldPosition(Part part, vec3 quantizedPosition) {
  return part.frame.xyz + rotateToWorld(part, quantizedPosition * part.frame.w);
}

/** Returns the linear color, in the fault or open color where the device has one, and the gloss. */
vec4 getAlbedoAndGloss(Part part) {
  vec4 material = getMaterialTexel(part, 0);
  float brightness = 0.4 + 0.9 * material.g;
  vec3 albedo = mix(material.rgb, ${formatVec3(new Color(colors.deviceOpen).toArray())} * brightness, MAX_OPEN_TINT * part.openTint);
  vec3 faultColor = ${formatVec3(new Color(colors.fault).toArray())} * vec3(0.72, 0.34, 0.34);
  return vec4(mix(albedo, faultColor * brightness, MAX_FAULT_TINT * part.faultTint), material.a);
}

/** Lights the interior, and keeps distant equipment brighter than its supports and the gravel. */
float getExtraFill(Part part, float depth) {
  if (part.layerIndex == ${LAYERS.indexOf('interior')}) return INTERIOR_FILL;
  return (part.layerIndex == ${LAYERS.indexOf('equipment')} ? DISTANT_EQUIPMENT_FILL : DISTANT_SUPPORT_FILL)
    * smoothstep(0.05, 0.18, depth / focalLength);
}
`;
