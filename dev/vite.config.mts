import { transformAsync } from '@babel/core';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { createWorkerBundlePlugin } from './workerBundlePlugin.mts';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

const TEST_PAGES = [
  'dev/automation/app.html',
  ...readdirSync(`${PROJECT_ROOT}test/e2e/support`)
    .filter(fileName => fileName.endsWith('.html'))
    .map(fileName => `test/e2e/support/${fileName}`),
];

// Libraries ship their browser builds as `.web.*` files. The app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** Runs the same worklet transform as Metro, so Reanimated hooks find their inputs. */
function createWorkletsPlugin(files: {
  include: RegExp;
  exclude?: RegExp;
}): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: files,
        code: /react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: filename.endsWith('.js') ? ['jsx'] : [] },
          presets: ['@babel/preset-typescript'],
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

/** Ships images inside their modules, as a phone bundle does, so they show offline. */
function createInlineImagesPlugin(): Plugin {
  return {
    name: 'inline-images',
    enforce: 'pre',
    resolveId: {
      filter: { id: /^\..*\.webp$/ },
      handler(source, importer) {
        return this.resolve(`${source}?inline`, importer);
      },
    },
  };
}

function createEntryPagePlugin(): Plugin {
  return {
    name: 'entry-page',
    configureServer(server) {
      server.middlewares.use((request, _response, next) => {
        if (request.url === '/') {
          request.url = '/dev/index.html';
        }
        next();
      });
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };
  const resolve = {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  };
  // This library ships its worklets untransformed.
  const libraryWorkletsPlugin = createWorkletsPlugin({
    include: /react-native-sortables/,
  });
  return {
    root: PROJECT_ROOT,
    // Vite locks its cache, so the tools get their own and run beside `npm run dev`.
    cacheDir: `node_modules/.vite-${mode}`,
    appType: 'mpa',
    define,
    plugins: [
      createWorkletsPlugin({ include: /\.tsx?$/, exclude: /node_modules/ }),
      { ...libraryWorkletsPlugin, apply: 'build' },
      createEntryPagePlugin(),
      createInlineImagesPlugin(),
      createWorkerBundlePlugin({ root: PROJECT_ROOT, mode, define, resolve }),
    ],
    resolve,
    optimizeDeps: {
      entries: ['{dev,test}/**/*.html', 'dev/**/*.worker.ts'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { define },
        plugins: [libraryWorkletsPlugin],
      },
    },
    server: { watch: { ignored: ['**/{android,ios,build,test-results}/**'] } },
    // Without this header the bundle is compressed again for each page load.
    preview: { headers: { 'Content-Encoding': 'identity' } },
    worker: {
      format: 'es',
      rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
    },
    // Only the Chromium tests use the build: a page loads it far faster than separate modules.
    build: {
      outDir: 'build/test-pages',
      modulePreload: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: TEST_PAGES,
        moduleTypes: { '.js': 'jsx' },
        // Every test parses the bundle, so it is minified. Stack traces keep their function names.
        output: { keepNames: true },
      },
    },
  };
});
