<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/splash.png" />
    <style>
      html {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        /* Stands in for the native splash screen until the app covers it. */
        background: light-dark(#e5ecf7, #04060c) url('/splash.png') center / 168px no-repeat;
      }
      #root {
        display: flex;
      }
      textarea {
        /* A native multi-line field grows with its text. */
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
