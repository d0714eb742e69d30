// Android's WebView cannot show a PDF, so the app carries pdf.js as one self-contained page.
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const read = (file, encoding) => readFileSync(require.resolve(file), encoding);
// One other character would make Hermes store the whole page at two bytes each.
const asAscii = (code) =>
  code.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
const inline = (code) =>
  `<script type="module">${asAscii(code).replaceAll('</script', '<\\/script')}</script>`;

// Office scanners compress pages in formats that pdf.js decodes with these.
const decoders = Object.fromEntries(
  ['jbig2.wasm', 'openjpeg.wasm'].map((name) => [name, read(`pdfjs-dist/wasm/${name}`, 'base64')]),
);

const libraries = [
  read('pdfjs-dist/legacy/build/pdf.worker.min.mjs', 'utf8'),
  read('pdfjs-dist/legacy/build/pdf.min.mjs', 'utf8'),
  `globalThis.decoders = ${JSON.stringify(decoders)};`,
];

const html = read('./pdf-viewer.html', 'utf8').replace('<!-- libraries -->', () =>
  libraries.map(inline).join(''),
);

writeFileSync(
  join(__dirname, '../src/components/files/pdfViewer.generated.json'),
  JSON.stringify({ html }),
);
