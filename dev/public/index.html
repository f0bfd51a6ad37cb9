<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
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
                position: relative;
                /* The hidden toast lies below the screen, and `hidden` would let tests scroll to it. */
                overflow: clip;
            }
            input:focus {
                outline: none;
            }
            #device-frame {
                display: grid;
                justify-items: center;
                align-content: center;
                gap: 12px;
                height: 100%;
                background: #d8d0c2;
                font: 14px system-ui;
            }
            #device-frame iframe {
                max-width: calc(100vw - 32px);
                max-height: calc(100vh - 80px);
                border: 8px solid #1c1917;
                border-radius: 32px;
            }
        </style>
        <!-- Metro cannot bundle SQLite wasm, so the page loads it for dev/preview/sqlite.ts. -->
        <script type="module">
            import initializeSqlite from '/sqlite/index.mjs';
            window.initializeSqlite = initializeSqlite;
        </script>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
