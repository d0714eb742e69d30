<!doctype html>
<html lang="fr" data-pdf-url="">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PDF</title>
    <style>
      body {
        margin: 12px;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 12px;
        background: white;
        border-radius: 4px;
      }
    </style>
  </head>
  <body>
    <script>
      // Ahead of the rest and in plain syntax, so that a WebView too old for pdf.js still says so.
      function tell(state) {
        if (window.ReactNativeWebView) ReactNativeWebView.postMessage(state);
        else parent.postMessage(state, '*');
      }
      function fail(event) {
        event.preventDefault();
        tell('failed');
      }
      addEventListener('error', fail);
      addEventListener('unhandledrejection', fail);
    </script>
    <script nomodule>
      tell('failed');
    </script>
    <!-- libraries -->
    <script type="module">
      const PAGE_PIXELS = 1600;

      class InlineDecoders {
        async fetch({ filename }) {
          return Uint8Array.from(atob(decoders[filename]), (byte) => byte.charCodeAt(0));
        }
      }

      const response = await fetch(decodeURIComponent(document.documentElement.dataset.pdfUrl));
      const pdf = await pdfjsLib.getDocument({
        data: await response.arrayBuffer(),
        BinaryDataFactory: InlineDecoders,
      }).promise;

      for (let number = 1; number <= pdf.numPages; number += 1) {
        const page = await pdf.getPage(number);
        const viewport = page.getViewport({
          scale: PAGE_PIXELS / page.getViewport({ scale: 1 }).width,
        });
        const canvas = document.body.appendChild(document.createElement('canvas'));
        canvas.style.aspectRatio = viewport.width / viewport.height;

        // Only the pages near the screen hold pixels, so a long file fits in a phone's memory.
        let work = Promise.resolve();
        const update = async (isNear) => {
          canvas.width = isNear ? viewport.width : 1;
          canvas.height = isNear ? viewport.height : 1;
          if (!isNear) return;
          await page.render({ canvas, viewport }).promise;
          tell('shown');
        };
        new IntersectionObserver(
          (entries) => (work = work.then(() => update(entries.at(-1).isIntersecting))),
          { root: document, rootMargin: '100%' },
        ).observe(canvas);
      }
    </script>
  </body>
</html>
