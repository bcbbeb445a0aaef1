import { build } from 'esbuild';

/** Returns the module at `entryPath`, with its imports, as one script that a browser page can run. */
export async function bundlePageScript(entryPath: string): Promise<string> {
  const { outputFiles } = await build({ entryPoints: [entryPath], bundle: true, write: false });
  return outputFiles[0].text;
}
