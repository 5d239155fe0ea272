<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Swoop</title>
    <style nonce="{{.Nonce}}">
      body { margin: 0; background: #000; color: #9a9a9a; font: 15px/22px Inter, system-ui, sans-serif; }
      main { max-width: 358px; margin: 16vh auto 0; padding: 0 16px; text-align: center; }
      h1 { margin: 16px 0 8px; color: #fff; font-size: 28px; line-height: 34px; letter-spacing: -0.8px; }
      a { display: block; margin: 24px 0 32px; padding: 15px; border-radius: 14px; background: #f2f2f2; color: #000; font-size: 16px; font-weight: 600; text-decoration: none; }
      #code { color: #fff; font-size: 32px; font-weight: 700; letter-spacing: 8px; }
    </style>
  </head>
  <body>
    <main>
      <svg aria-hidden="true" width="56" height="56" viewBox="0 0 24 24">
        <rect width="24" height="24" rx="6.5" fill="#2fe08f" />
        <path d="M17.6 7.4H10a2.3 2.3 0 0 0 0 4.6h4a2.3 2.3 0 0 1 0 4.6H6.4M15.4 5l2.4 2.4-2.4 2.4M8.6 14.2l-2.4 2.4L8.6 19" fill="none" stroke="#000" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round" />
      </svg>
      <h1>Sign in to Swoop</h1>
      <p id="fallback">Open the app and enter the 6-digit code from your e-mail.</p>
      <div id="handoff" hidden>
        <p>Continue on the phone where you asked for this link.</p>
        <a id="open-app" href="swoop://sign-in">Open Swoop</a>
        <p>On another device? Enter this code in the app:</p>
        <p id="code"></p>
      </div>
    </main>
    <script nonce="{{.Nonce}}">
      const fragment = new URLSearchParams(location.hash.slice(1));
      const email = fragment.get('email');
      const code = fragment.get('code');
      if (email && /^\d{6}$/.test(code)) {
        document.getElementById('open-app').href += '?' + new URLSearchParams({ email, code });
        document.getElementById('code').textContent = code;
        document.getElementById('fallback').hidden = true;
        document.getElementById('handoff').hidden = false;
      }
    </script>
  </body>
</html>
