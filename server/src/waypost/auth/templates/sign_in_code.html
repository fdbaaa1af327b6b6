<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<meta name="color-scheme" content="light" />
<title>Your Waypost code</title>
</head>
<body style="margin: 0; background: #f8f3ea">
{# Mail clients support only tables and inline styles reliably. #}
<table role="presentation" width="100%" style="background: #f8f3ea; padding: 32px 12px"><tr><td align="center">
<table role="presentation" width="100%" style="max-width: 460px; color: #263a4e; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; text-align: center">
<tr><td style="padding-bottom: 20px; font: bold 28px/34px Georgia, serif">Waypost</td></tr>
<tr><td style="padding: 32px 24px; background: #fffcf7; border: 1px solid #e4dccd; border-radius: 16px">
<h1 style="margin: 0; font: bold 22px/28px Georgia, serif">Your sign-in code</h1>
<p style="margin: 8px 0 0">Enter it in the app within {{ lifetime_minutes }} minutes.</p>
<p style="margin: 24px 0; padding: 18px 0 18px 8px; border: 2px dashed #ae4624; border-radius: 12px; color: #ae4624; font-size: 36px; font-weight: bold; line-height: 44px; letter-spacing: 8px">{{ code }}</p>
<p style="margin: 0; color: #53667a; font-size: 14px; line-height: 20px">It works once, and we’ll never ask you for it anywhere else.</p>
</td></tr>
<tr><td style="padding: 20px 24px 0; color: #53667a; font-size: 13px; line-height: 20px">
<p style="margin: 0 0 8px">Didn’t ask for a code? You can ignore this message: nobody can sign in without it.</p>
Questions? <a href="mailto:{{ support_email }}" style="color: #263a4e">{{ support_email }}</a>
</td></tr>
</table></td></tr></table>
</body>
</html>
