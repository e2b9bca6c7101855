import { SIGN_IN_CODE } from '@tidyround/core';
import type { Mail } from './mail';
import type { Sms } from './sms';

const INSTRUCTION = 'Enter this code in Tidyround to sign in:';
const LIFE = `It works once, within ${SIGN_IN_CODE.lifeMinutes} minutes.`;
const REASSURANCE = 'If you did not ask for it, ignore this mail. Nobody can sign in without it.';

const headline = (code: string) => `${code} is your Tidyround code`;

export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: headline(code),
    text: [INSTRUCTION, code, LIFE, REASSURANCE].join('\n\n'),
    html: `<div lang="en" style="max-width:420px;font:16px/1.5 system-ui,sans-serif;color:#111827">
  <h1 style="font-size:22px;color:#0B6E6B">Tidyround</h1>
  <p>${INSTRUCTION}</p>
  <p style="padding:16px;border-radius:12px;background:#F5F8F7;text-align:center;font-size:32px;font-weight:700;letter-spacing:6px">${code}</p>
  <p>${LIFE}</p>
  <p style="font-size:14px;color:#5A6664">${REASSURANCE}</p>
</div>`,
  };
}

export function codeSms(to: string, code: string): Sms {
  return { to, text: `${headline(code)}. ${LIFE}` };
}
