<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- The page's address can hold a search, so it is not sent along with other requests. -->
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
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
      /* The ring is black and white, to show on any colour, and lies inside its control, so that nothing clips it. */
      :where(:focus-visible) {
        outline: 3px solid black;
        outline-offset: -3px;
      }
      [aria-label]:focus-visible::after {
        content: "";
        position: absolute;
        inset: 0;
        z-index: 1;
        border: 3px solid black;
        border-radius: inherit;
        box-shadow: inset 0 0 0 3px white;
        pointer-events: none;
      }
      [role="heading"]:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>The guide needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
