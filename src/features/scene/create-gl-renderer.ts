import { WebGLRenderer, type WebGLRendererParameters } from 'three';

export interface GlRenderer extends WebGLRenderer {
  /** Draws without presenting a frame. Fiber's native Canvas makes every call of `render` present one. */
  renderOffscreen: WebGLRenderer['render'];
}

export function createGlRenderer({ canvas }: { canvas: unknown }): GlRenderer {
  // The scene smooths its own edges, because Android has no multisampling.
  const renderer = new WebGLRenderer({ canvas: canvas as WebGLRendererParameters['canvas'], antialias: false });
  // By default three only logs a link failure, and then draws nothing.
  renderer.debug.onShaderError = (context, program) => {
    throw new Error(`Shader program failed to link: ${context.getProgramInfoLog(program)}`);
  };
  return Object.assign(renderer, { renderOffscreen: renderer.render.bind(renderer) });
}
