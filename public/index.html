<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, shrink-to-fit=no, viewport-fit=cover"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #eaf0f8;
        color: #141a2c;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1322;
          color: #eef1fa;
        }
      }
      #root {
        position: fixed;
        top: 0;
        left: 0;
        width: 100%;
        display: flex;
      }
      #cannot-start {
        display: none;
        position: relative;
        max-width: 32em;
        margin: 0 auto;
        padding: 16px;
        font: 18px/1.4 sans-serif;
      }
      .failed #root:empty + #cannot-start {
        display: block;
      }
      @font-face {
        font-family: Onest-Regular;
        src: url(/fonts/Onest-Regular.woff2);
        font-display: block;
      }
      @font-face {
        font-family: Onest-Medium;
        src: url(/fonts/Onest-Medium.woff2);
        font-display: block;
      }
      @font-face {
        font-family: Onest-SemiBold;
        src: url(/fonts/Onest-SemiBold.woff2);
        font-display: block;
      }
      @font-face {
        font-family: Onest-Bold;
        src: url(/fonts/Onest-Bold.woff2);
        font-display: block;
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/fonts/MaterialDesignIcons.woff2);
        font-display: block;
      }
    </style>
    <script>
      // In old syntax, for the browsers that cannot run the app.
      function showFailure(event) {
        if (event.target === window || event.target.tagName === 'SCRIPT')
          document.documentElement.className = 'failed';
      }
      addEventListener('error', showFailure, true);
      if (location.pathname === '/index.html') history.replaceState(null, '', '/' + location.search);
    </script>
    <script>
      // Preloads the fonts, so that they are fetched and decoded before the first text is laid out.
      document.fonts.forEach((font) => font.load());
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="cannot-start">
      <h1>The app could not start</h1>
      <p>If the signal is weak, reload this page where it is better.</p>
      <p>The app needs Safari on iOS 14.5, Chrome 85, or a newer browser.</p>
      <p>It must be served from the root of its own host name, not from a sub-folder.</p>
    </div>
  </body>
</html>
