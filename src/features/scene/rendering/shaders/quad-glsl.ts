/** Texels in one row of a texture that holds a record for each quad. */
export const RECORD_TEXTURE_WIDTH = 1024;
export const QUAD_VERTEX_COUNT = 6;

/**
 * For vertex shaders of quads, which derive their corner from the vertex number and read their data from a texture.
 * Drawing thousands of two-triangle instances instead is several times slower.
 */
export const QUAD_GLSL = /* glsl */ `
int getQuadIndex() {
  return gl_VertexID / ${QUAD_VERTEX_COUNT};
}

/** Returns a corner of the unit square. The two bit masks list x and y of the six vertices. */
vec2 getQuadCorner() {
  return vec2((ivec2(0x16, 0x34) >> (gl_VertexID % ${QUAD_VERTEX_COUNT})) & 1);
}

ivec2 getRecordTexel(int texelIndex) {
  return ivec2(texelIndex & ${RECORD_TEXTURE_WIDTH - 1}, texelIndex >> ${Math.log2(RECORD_TEXTURE_WIDTH)});
}
`;
