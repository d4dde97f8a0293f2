import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];

export default defineConfig(({ mode }) => ({
  plugins: [
    // Brotli is too slow for a watch build, and gains nothing on loopback.
    mode === 'production' &&
      compression({ include: /\.(html|css|js|ttf)$/, algorithms: ['brotliCompress', 'gzip'] }),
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
