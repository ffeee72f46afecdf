const { getBundleUrl } = require('./bundler');

/** Returns the HTML page that runs the bundle of `entryName` in the whole window. */
function renderPage(entryName) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Joulebook</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face { font-family: MaterialDesignIcons; src: url(/icons.ttf); }
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="${getBundleUrl(entryName)}"></script>
  </body>
</html>`;
}

module.exports = { renderPage };
