// Copies the files that the browser preview loads at run time into dev/public/, so it needs no CDN.
const { cpSync } = require('node:fs');
const path = require('node:path');

const PACKAGE_FILES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz',
];

for (const file of PACKAGE_FILES) {
  cpSync(require.resolve(file), path.join(__dirname, 'public', 'vendor', path.basename(file)));
}
