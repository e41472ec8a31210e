import type { Mail, Mailer } from '@server/mail/mailer';
import { getDatabase } from '@server/platform/firebase';
import escapeHtml from 'escape-html';
import { onRequest } from 'firebase-functions/v2/https';

interface StoredMail extends Mail {
  sentAt: string;
}

const MAX_LISTED_MAILS = 20;

// The emulator runs each function in its own process, so the outbox cannot live in memory.
function getOutboxCollection() {
  return getDatabase().collection('devOutbox');
}

export const outboxMailer: Mailer = {
  async send(mail) {
    await getOutboxCollection().add({ ...mail, sentAt: new Date().toISOString() } satisfies StoredMail);
    console.log(`Mail to ${mail.to}: ${mail.text.split('\n')[0]}`);
  },
};

function renderMail({ to, subject, text, html, sentAt }: StoredMail): string {
  const body = html
    ? `<iframe title="${escapeHtml(subject)}" srcdoc="${escapeHtml(html.replace('<head>', '<head><base target="_top">'))}"></iframe>`
    : `<p>${escapeHtml(text).replace(/\d[\d ]{4,}\d/, '<mark>$&</mark>')}</p>`;
  return `<article><h2>${escapeHtml(to)}</h2><small>${escapeHtml(subject)} · ${new Date(sentAt).toUTCString()}</small>
${body}</article>`;
}

function renderOutbox(mails: StoredMail[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Tallgrass outbox</title>
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<style>
:root { color-scheme: light dark; }
body { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; }
article { margin-top: 1rem; padding: 1rem; border: 1px solid #8a8a8a; border-radius: 8px; }
h2, p { margin: 0; font-size: 1rem; white-space: pre-wrap; overflow-wrap: anywhere; }
iframe { width: 100%; height: 40rem; border: 0; }
mark { padding: 0 0.25rem; font-size: 1.25rem; font-weight: 700; user-select: all; }
</style>
<h1>Outbox</h1><p>Development mail stays here, newest first. <a href="">Refresh</a></p>
${mails.map(renderMail).join('') || '<article>No mail yet. Ask for a sign-in code in the app.</article>'}</html>`;
}

/** Lists sent mail as a page, or as JSON for `Accept: application/json`. `?to=` selects one recipient. */
export const outbox = onRequest({ cors: false }, async (request, response) => {
  const { to } = request.query;
  const query = typeof to === 'string' ? getOutboxCollection().where('to', '==', to) : getOutboxCollection();
  const snapshot = await query.orderBy('sentAt', 'desc').limit(MAX_LISTED_MAILS).get();
  const mails = snapshot.docs.map((document) => document.data() as StoredMail);
  response.format({ html: () => response.send(renderOutbox(mails)), json: () => response.json(mails) });
});
