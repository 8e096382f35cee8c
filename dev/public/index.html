<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Floornote</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone, a multiline TextInput grows with its text and no input has a focus ring. */
      textarea {
        field-sizing: content;
      }
      input,
      textarea,
      select {
        outline: none;
      }
      /* On a phone, a covered screen keeps its layout. Without one, its list would measure every
         row as empty and mount them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
