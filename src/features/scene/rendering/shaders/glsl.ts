import { Color, SRGBColorSpace } from 'three';

export interface ShaderSource {
  vertexShader: string;
  fragmentShader: string;
}

/** Samplers default to low precision, which would truncate the lookup tables on a phone. */
export const PRECISION_GLSL = /* glsl */ `
precision highp float;
precision highp int;
precision highp sampler2D;
`;

/** A clip-space position outside the view. A triangle whose vertices all take it is not drawn. */
export const CULLED_POSITION_GLSL = 'vec4(2.0, 2.0, 2.0, 1.0)';

export function formatVec3(components: readonly number[]): string {
  return `vec3(${components.map((component) => component.toFixed(4)).join(', ')})`;
}

/** Formats "#RRGGBB" as a GLSL vector of sRGB components. */
export function formatColor(hexColor: string): string {
  const { r, g, b } = new Color(hexColor).getRGB({ r: 0, g: 0, b: 0 }, SRGBColorSpace);
  return formatVec3([r, g, b]);
}
