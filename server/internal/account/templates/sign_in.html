<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Your Swoop code</title>
  </head>
  <body style="margin: 0; background: #000000">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#000000">
      <tr>
        <td align="center" style="padding: 40px 16px; font-family: Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif">
          <p style="margin: 0 0 24px; color: #2fe08f; font-size: 26px; font-weight: 800; letter-spacing: -0.8px">Swoop</p>
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 420px">
            <tr>
              <td align="center" bgcolor="#131313" style="padding: 32px 24px; border-radius: 16px">
                <h1 style="margin: 0; color: #ffffff; font-size: 22px">Your sign-in code</h1>
                <p style="margin: 20px 0; color: #ffffff; font-size: 38px; font-weight: 700; letter-spacing: 8px">{{.Code}}</p>
                <p style="margin: 0 0 24px; color: #cccccc; font-size: 15px; line-height: 22px">
                  Enter it in the app, or tap the button on the phone where you asked for it.
                </p>
                <a
                  href="{{.Link}}"
                  style="display: block; padding: 16px; border-radius: 14px; background: #f2f2f2; color: #000000; font-size: 16px; font-weight: 600; text-decoration: none"
                  >Sign in to Swoop</a
                >
                <p style="margin: 24px 0 0; color: #9a9a9a; font-size: 13px; line-height: 18px">
                  The code works once and expires in {{.LifetimeMinutes}} minutes. Never share it: we will never ask you for it.
                </p>
              </td>
            </tr>
          </table>
          <p style="margin: 24px 0 0; color: #9a9a9a; font-size: 13px; line-height: 18px">
            If you didn't ask for a code, you can ignore this e-mail.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
