import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { compression } from 'vite-plugin-compression2';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];

/** Reanimated finds the values that an animation depends on through its Babel plugin. */
const compileWorklets: Plugin = {
  name: 'compile-worklets',
  transform: {
    filter: { id: /node_modules\/react-native-reanimated-carousel\/.*\.js$/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [
    compileWorklets,
    // The level of Brotli is slow for a watch build, and gains nothing on loopback.
    mode === 'production' && compression({ algorithms: ['brotliCompress', 'gzip'] }),
  ],
  // The globals and the resolution that React Native libraries expect on the web.
  define: { __DEV__: 'false', global: 'globalThis', 'process.env.EXPO_OS': '"web"' },
  resolve: {
    tsconfigPaths: true,
    alias: {
      'react-native': 'react-native-web',
      '@react-native/assets-registry/registry': 'react-native-web/dist/modules/AssetRegistry',
    },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  build: {
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // As in Metro: libraries import native-only names that they never use in a browser.
      shimMissingExports: true,
      // Libraries use "use client" and `eval` for server rendering, which the portal does not do.
      checks: {
        moduleLevelDirective: false,
        eval: false,
        pluginTimings: false,
        shimmedExport: false,
      },
    },
  },
}));
