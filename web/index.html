<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data:; script-src 'self' blob: 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'"
    />
    <meta name="theme-color" content="#ECFEFF" />
    <link rel="icon" href="icon.png" />
    <title>Ballet Leg Angle</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #ecfeff;
        color: #164e63;
        font-family: sans-serif;
      }
      #root {
        display: flex;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      #root > p {
        margin: auto;
        padding: 20px;
        text-align: center;
        white-space: pre-line;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
