import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['main.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain package is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@bht/domain'),
});
