<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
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
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1322;
        }
      }
      #root {
        display: flex;
        flex: 1;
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
      // Preloads the fonts, so that they are fetched and decoded before the first text is laid out.
      document.fonts.forEach((font) => font.load());
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
