import escapeHtml from 'escape-html';

import type { Language, User } from '@domain/model/people';
import type { NoticeText } from '@domain/notices/wording';

import type { Mail } from '../server';

const WORDING = {
  en: {
    codeSubject: (code: string) => `${code} is your Plugturn code`,
    codeTitle: 'Your code',
    codeBody: (minutes: number) => `Type it in Plugturn. It works once, for ${minutes} minutes.`,
    codeFooter: 'If you did not ask for it, ignore this message, and never pass the code on.',
    noticeFooter: (condo: string) =>
      `Sent for ${condo}. You choose what reaches you by e-mail in Plugturn, under Profile.`,
  },
  pt: {
    codeSubject: (code: string) => `${code} é o seu código do Plugturn`,
    codeTitle: 'Seu código',
    codeBody: (minutes: number) => `Digite-o no Plugturn. Vale uma vez, por ${minutes} minutos.`,
    codeFooter: 'Se você não o pediu, ignore esta mensagem e nunca repasse o código.',
    noticeFooter: (condo: string) =>
      `Enviado por ${condo}. Você escolhe o que recebe por e-mail no Plugturn, em Perfil.`,
  },
} satisfies Record<Language, object>;

interface Letter extends NoticeText {
  code?: string;
  footer: string;
}

/** Styles are inline because mail apps drop style sheets. */
function render(language: Language, { title, code, body, footer }: Letter) {
  const codeBox = code
    ? `<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#D1FAE5;color:#065F46;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>`
    : '';
  const html = `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px;background:#F6F8F7;font-family:Helvetica,Arial,sans-serif">
<div style="max-width:440px;margin:0 auto">
<p style="margin:0 0 16px;color:rgb(4,120,87);font-size:20px;font-weight:700">Plugturn</p>
<div style="padding:24px;border:1px solid #E1E7E4;border-radius:16px;background:#FFFFFF">
<h1 style="margin:0 0 16px;color:rgb(17,24,39);font-size:22px">${escapeHtml(title)}</h1>
${codeBox}
<p style="margin:0;color:rgb(55,65,81);font-size:16px;line-height:24px">${escapeHtml(body)}</p>
</div>
<p style="margin:16px 0 0;color:#5B6472;font-size:13px;line-height:18px">${escapeHtml(footer)}</p>
</div>
</body>
</html>`;
  return { html, text: [title, code, body, footer].filter(Boolean).join('\n\n') };
}

export function codeMail(to: string, language: Language, code: string, minutes: number): Mail {
  const { codeSubject, codeTitle, codeBody, codeFooter } = WORDING[language];
  const letter = { title: codeTitle, code, body: codeBody(minutes), footer: codeFooter };
  return { to, subject: codeSubject(code), ...render(language, letter) };
}

export function noticeMail({ email, language }: User, condoName: string, text: NoticeText): Mail {
  const footer = WORDING[language].noticeFooter(condoName);
  return { to: email, subject: text.title, ...render(language, { ...text, footer }) };
}
