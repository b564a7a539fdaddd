<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Aplomb</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Ionicons;
        src: url('/vendor/ionicons/Ionicons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scroll bars nor a focus ring around a text input. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
    <script src="/vendor/canvaskit/canvaskit.js"></script>
    <script type="module">
      // Metro cannot bundle pdf.js, and would rewrite a dynamic import in the bundle.
      window.importPdfJs = () => import('/vendor/pdfjs/pdf.min.mjs');
    </script>
    <script
      defer
      src="/dev/index.preview.bundle?platform=web&dev=true&lazy=false"
    ></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
