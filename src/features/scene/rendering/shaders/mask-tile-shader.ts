import { MASK_ATLAS_WIDTH, MASK_TILE_SIZE } from '../../model/model-format';
import { CULLED_POSITION_GLSL, PRECISION_GLSL, type ShaderSource } from './glsl';
import { QUAD_GLSL } from './quad-glsl';

const vertexShader = /* glsl */ `
${PRECISION_GLSL}
${QUAD_GLSL}
uniform highp usampler2D tiles;
uniform sampler2D deviceStates;
uniform vec2 maskSize;

/** Texel within the tile, atlas tile index, channel. */
out vec4 vTile;

void main() {
  vec4 tile = vec4(texelFetch(tiles, getRecordTexel(getQuadIndex()), 0));
  int maskKey = int(tile.w);
  bool isVisible = texelFetch(deviceStates, ivec2(0, maskKey >> 1), 0).x > 0.5;
  vTile = vec4(getQuadCorner() * ${MASK_TILE_SIZE}.0, tile.z + 0.5, float(maskKey & 1));
  vec2 texel = tile.xy - ${MASK_TILE_SIZE}.0 + vTile.xy;
  gl_Position = isVisible ? vec4(2.0 * texel / maskSize - 1.0, 0.0, 1.0) : ${CULLED_POSITION_GLSL};
}
`;

const fragmentShader = /* glsl */ `
${PRECISION_GLSL}
uniform sampler2D maskAtlas;

in vec4 vTile;

out vec4 fragmentColor;

void main() {
  ivec3 tile = ivec3(vTile.xyz);
  int texelIndex = (tile.z * ${MASK_TILE_SIZE} + tile.y) * ${MASK_TILE_SIZE} + tile.x;
  int byteIndex = texelIndex >> 1;
  ivec2 atlasTexel = ivec2(byteIndex & ${MASK_ATLAS_WIDTH - 1}, byteIndex >> ${Math.log2(MASK_ATLAS_WIDTH)});
  int texelPair = int(texelFetch(maskAtlas, atlasTexel, 0).r * 255.0 + 0.5);
  float coverage = float((texelPair >> (4 * (texelIndex & 1))) & 15) / 15.0;
  fragmentColor = vec4(coverage * vec2(1.0 - vTile.w, vTile.w), 0.0, 0.0);
}
`;

/** Copies the baked shadow tiles of visible devices into a ground mask. */
export const maskTileShader: ShaderSource = { vertexShader, fragmentShader };
