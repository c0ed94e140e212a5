<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#F4F6FA;color:#1D283A;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;margin:0 auto">
      <tr>
        <td style="padding:20px 32px;background:#2463EB;border-bottom:4px solid #FBBF24;border-radius:12px 12px 0 0;color:#FFFFFF;font-size:20px;font-weight:700">Jornada</td>
      </tr>
      <tr>
        <td style="padding:32px;background:#FFFFFF;border:1px solid #E1E7EF;border-top:0;border-radius:0 0 12px 12px">
          <h1 style="margin:0 0 16px;font-size:22px;line-height:28px">{{ heading }}</h1>
          {% for paragraph in paragraphs %}
          <p style="margin:0 0 16px;font-size:16px;line-height:24px;color:#344256;white-space:pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% if code %}
          <p style="margin:8px 0 0;padding:20px;background:#E8F0FE;border-radius:12px;color:#1D4FD7;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">{{ code }}</p>
          {% endif %}
          {% if action_url %}
          <a href="{{ action_url }}" style="display:inline-block;margin-top:8px;padding:14px 24px;background:#2463EB;border-radius:12px;color:#FFFFFF;font-size:16px;font-weight:600;text-decoration:none">{{ action_label }}</a>
          {% endif %}
        </td>
      </tr>
      {% if footnote %}
      <tr>
        <td style="padding:16px 32px;font-size:13px;line-height:18px;color:#5C6B7F;text-align:center">{{ footnote }}</td>
      </tr>
      {% endif %}
    </table>
  </body>
</html>
