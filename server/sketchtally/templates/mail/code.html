{# Mail clients ignore style sheets and SVG, so the layout is a table with inline styles. -#}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Sketchtally {{ purpose }} code</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f8fafc; color: #111827; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; background: #ffffff; border: 1px solid #e5e7eb; border-radius: 16px">
      <tr>
        <td style="padding: 18px 28px; background: #003470; border-radius: 15px 15px 0 0; border-bottom: 4px solid #fbbf24; color: #ffffff; font-size: 20px; font-weight: 700">Sketchtally</td>
      </tr>
      <tr>
        <td style="padding: 28px">
          <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 1.25">Your {{ purpose }} code</h1>
          <p style="margin: 0; color: #4b5563">{{ instruction }}</p>
          <p style="margin: 24px 0; padding: 14px 0; background: #dbeafe; border-radius: 10px; color: #1e3a8a; font-size: 34px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</p>
          <p style="margin: 0; color: #4b5563">It works once, for the next {{ lifetime_minutes }} minutes.</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px; border-top: 1px solid #e5e7eb; color: #4b5563; font-size: 13px">Didn’t ask for it? You can ignore this email. Nothing happens without the code.</td>
      </tr>
    </table>
  </body>
</html>
