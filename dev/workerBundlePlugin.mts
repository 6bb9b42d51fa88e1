import { build, type InlineConfig, type Plugin, type Rolldown } from 'vite';

const BUNDLE_QUERY = /\?bundle$/;

async function bundleWorker(entryPath: string, config: InlineConfig) {
  const { output } = (await build({
    ...config,
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      modulePreload: false,
      rolldownOptions: {
        input: entryPath,
        moduleTypes: { '.js': 'jsx' },
        // Drops the React and view code that Skia's index also exports.
        treeshake: { moduleSideEffects: false },
        output: { codeSplitting: false },
      },
    },
  })) as Rolldown.RolldownOutput;
  return output[0];
}

/**
 * Makes `import source from './name.worker?bundle'` the worker's whole source.
 * The dev server serves a worker as separate modules, which it would fetch at
 * each start, so no worker could start offline.
 */
export function createWorkerBundlePlugin(config: InlineConfig): Plugin {
  return {
    name: 'worker-bundle',
    load: {
      filter: { id: BUNDLE_QUERY },
      async handler(id) {
        const chunk = await bundleWorker(id.replace(BUNDLE_QUERY, ''), config);
        chunk.moduleIds
          .filter(moduleId => moduleId.endsWith('.ts'))
          .forEach(moduleId => this.addWatchFile(moduleId));
        return {
          code: `export default ${JSON.stringify(chunk.code)}`,
          map: { mappings: '' },
        };
      },
    },
  };
}
