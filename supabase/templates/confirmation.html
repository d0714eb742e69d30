<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
  </head>
  <body style="margin: 0; padding: 16px; background: #f8f9fc; color: #1a202c">
    <div
      style="
        max-width: 480px;
        margin: auto;
        background: #fff;
        font:
          16px/1.5 Arial,
          sans-serif;
      "
    >
      <div style="padding: 20px 24px; background: #17549c; color: #fff; font-size: 22px">
        <b>Varangue</b>
      </div>
      <div style="padding: 8px 24px 16px">
        <h1 style="font-size: 22px">Vérifiez votre e-mail</h1>
        <p style="padding: 16px; background: #ebf5ff; border-radius: 14px; text-align: center">
          <b style="color: #17549c; font-size: 32px; letter-spacing: 6px">{{ .Token }}</b>
        </p>
        <p>
          Saisissez ce code dans l’application pour ouvrir votre compte. Il est valable une heure.
        </p>
        <p style="color: #4a5568; font-size: 14px">
          Si vous n’avez pas créé de compte, ignorez ce message.
        </p>
        <div lang="en" style="margin-top: 24px; border-top: 1px solid #d9e0ea">
          <h2 style="font-size: 18px">Verify your e-mail</h2>
          <p>Enter the code above in the app to open your account. It is valid for one hour.</p>
          <p style="color: #4a5568; font-size: 14px">
            If you did not create an account, ignore this message.
          </p>
        </div>
      </div>
    </div>
  </body>
</html>
