<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Swoop</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */
      html {
        height: 100%;
        color-scheme: dark;
        background: #1c1c1e;
      }
      /* The transform confines fixed-position modals to the phone-width column. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
        user-select: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      [aria-modal] *,
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its list measures rows as empty. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      window.previewConfig = {
        apiBaseUrl: 'http://127.0.0.1:API_PORT',
        rootTag: document.getElementById('root'),
      };

      // A browser sends a click when a long touch ends, which would close the sheet that it opened.
      const LONG_PRESS_MS = 450;
      let touchStartTime = 0;
      addEventListener('touchstart', event => (touchStartTime = event.timeStamp), true);
      addEventListener(
        'touchend',
        event => {
          if (event.cancelable && event.timeStamp - touchStartTime > LONG_PRESS_MS) {
            event.preventDefault();
          }
        },
        { capture: true, passive: false },
      );
    </script>
    <script src="/dev/PREVIEW_ENTRY.bundle?platform=web"></script>
  </body>
</html>
