import { CODE_LIFETIME_MINUTES } from '@/domain/account/signIn';

interface SignInEmail {
  subject: string;
  text: string;
  html: string;
}

const INSTRUCTION = `Enter this code in the Squall app. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const SECURITY_NOTE =
  'Never share this code. If you didn’t ask for it, you can ignore this email: nobody can sign in without it.';

/** Mail clients ignore style sheets and flexbox, so the layout is a table with inline styles. */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Your Squall sign-in code</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F4F4F5">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td style="padding:20px 28px;border-radius:20px 20px 0 0;background:#000000;color:#2DD4BF;font-size:20px;font-weight:700">Squall</td></tr>
<tr><td style="padding:28px;border-radius:0 0 20px 20px;background:#FFFFFF;color:#18181B">
<h1 style="margin:0 0 8px;font-size:22px;line-height:28px">Your sign-in code</h1>
<p style="margin:0;font-size:16px;line-height:24px">${INSTRUCTION}</p>
<p style="margin:24px 0;padding:16px 0 16px 8px;border-radius:12px;background:#E6FAF7;color:#115E59;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;color:#52525B;font-size:14px;line-height:20px">${SECURITY_NOTE}</p>
</td></tr>
</table>
</body>
</html>`;
}

export function renderSignInEmail(code: string): SignInEmail {
  return {
    subject: `${code} is your Squall sign-in code`,
    text: `Your sign-in code is ${code}\n\n${INSTRUCTION}\n\n${SECURITY_NOTE}\n`,
    html: renderHtml(code),
  };
}
