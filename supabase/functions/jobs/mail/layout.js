export const TEXT = `{{greeting}}

{{opening}}
{{#items}}

{{title}}
{{#lines}}
{{.}}
{{/lines}}
{{/items}}
{{#quote}}

{{#lines}}
> {{.}}
{{/lines}}
{{/quote}}
{{#closing}}

{{.}}
{{/closing}}
{{#button}}

{{label}}
{{url}}
{{/button}}

{{centreName}}
{{#contacts}}
{{.}}
{{/contacts}}
`;

const PANEL = 'margin:12px 0;padding:14px 16px;border-radius:14px';

// Mail programs drop style sheets, so the app's colours are written in place.
export const HTML = `<!doctype html>
<html lang="{{language}}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:16px;background:#f8f9fc;color:#1a202c">
<div style="max-width:520px;margin:auto;background:#fff;font:16px/1.5 Arial,sans-serif;overflow-wrap:anywhere">
  <div style="padding:20px 24px;background:#17549c;color:#fff;font-size:18px"><b>{{centreName}}</b></div>
  <div style="padding:8px 24px 16px">
    <h1 style="font-size:22px;line-height:1.3">{{subject}}</h1>
    <p>{{greeting}}</p>
    <p>{{opening}}</p>
    {{#items}}
    <div style="${PANEL};background:#ebf5ff">
      <b style="color:#17549c">{{title}}</b>
      {{#lines}}<div style="font-size:14px">{{.}}</div>{{/lines}}
    </div>
    {{/items}}
    {{#quote}}
    <blockquote style="${PANEL};background:#f1f4f9">{{#lines}}{{.}}<br>{{/lines}}</blockquote>
    {{/quote}}
    {{#closing}}<p>{{.}}</p>{{/closing}}
    {{#button}}
    <a href="{{url}}" style="${PANEL};display:inline-block;background:#17549c;color:#fff;text-decoration:none"><b>{{label}}</b></a>
    {{/button}}
    <p style="margin-top:24px;padding-top:16px;border-top:1px solid #d9e0ea;color:#4a5568;font-size:14px">
      <b>{{centreName}}</b>{{#contacts}}<br>{{.}}{{/contacts}}
    </p>
  </div>
</div>
</body>
</html>`;
