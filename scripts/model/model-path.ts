/** The committed model, relative to the project root. */
export const MODEL_PATH = 'assets/models/substation.glb';
