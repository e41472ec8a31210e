import { hash } from 'node:crypto';

import type { SignInQuery } from '@core/api/sign-in';
import { type DomainError, formatErrorMessage } from '@core/errors/domain-error';
import escapeHtml from 'escape-html';

import { MESSAGES } from './messages';
import { LOGO_SVG, PAGE_SCRIPT, PAGE_STYLE } from './page-assets';

export interface PageState extends Pick<SignInQuery, 'language' | 'colorScheme'> {
  step: 'email' | 'code' | 'refusal';
  /** As typed: it may be invalid. */
  email?: string;
  code?: string;
  isLongCode?: boolean;
  /** A new code has just been sent on request. */
  isResent?: boolean;
  error?: DomainError;
}

function renderError({ error, language }: PageState): string {
  if (!error) return '';
  const message = formatErrorMessage(error.reason, error.parameters, language);
  return `<p id="error" role="alert">${escapeHtml(message)}</p>`;
}

function renderFieldAttributes(state: PageState, name: 'email' | 'code'): string {
  const errorAttributes = state.error ? 'aria-invalid="true" aria-describedby="error"' : '';
  return `id="${name}" name="${name}" value="${escapeHtml(state[name] ?? '')}" required autofocus ${errorAttributes}`;
}

// The forms have no action: the function does not know its public path, and the query must be kept.
function renderEmailStep(state: PageState): string {
  const messages = MESSAGES[state.language];
  return `<h1>${messages.title}</h1>
<p>${messages.emailIntro}</p>
<form method="post" novalidate>
  <input type="hidden" name="intent" value="send">
  <label for="email">${messages.emailLabel}</label>
  <input ${renderFieldAttributes(state, 'email')} type="email" autocomplete="email" autocapitalize="none" enterkeyhint="send">
  ${renderError(state)}
  <button class="primary">${messages.sendCode}</button>
</form>`;
}

function renderCodeStep(state: PageState): string {
  const messages = MESSAGES[state.language];
  const email = escapeHtml(state.email);
  return `<h1>${messages.codeTitle}</h1>
<p>${state.isLongCode ? messages.longCodeIntro : messages.codeIntro} <strong>${email}</strong></p>
${state.isResent ? `<p id="status" role="status">${messages.codeResent}</p>` : ''}
<form method="post">
  <input type="hidden" name="isLongCode" value="${state.isLongCode ?? false}">
  <input type="hidden" name="email" value="${email}">
  <input type="hidden" name="intent" value="verify">
  <label for="code">${messages.codeLabel}</label>
  <input ${renderFieldAttributes(state, 'code')} class="${state.isLongCode ? 'long' : ''}" inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go">
  ${renderError(state)}
  <button class="primary">${messages.submitCode}</button>
</form>
<form method="post">
  <input type="hidden" name="email" value="${email}">
  <button class="secondary" name="intent" value="resend">${messages.resendCode}</button>
  <button class="secondary" name="intent" value="edit">${messages.changeAddress}</button>
</form>`;
}

function renderRefusal(state: PageState): string {
  return `<h1>${MESSAGES[state.language].title}</h1>${renderError(state)}`;
}

const STEP_RENDERERS = { email: renderEmailStep, code: renderCodeStep, refusal: renderRefusal };

/** The frame of every hosted page. `title` and `body` are markup. */
export function renderDocument(
  state: Pick<PageState, 'language' | 'colorScheme'>,
  title: string,
  body: string,
): string {
  return `<!doctype html>
<html lang="${state.language}" data-color-scheme="${state.colorScheme ?? 'system'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Tallgrass</title>
<link rel="icon" href="data:,">
<style>${PAGE_STYLE}</style>
<script>${PAGE_SCRIPT}</script>
</head>
<body>
<header>${LOGO_SVG}Tallgrass</header>
${body}
</body>
</html>`;
}

export function renderPage(state: PageState): string {
  const { title, privacyNote } = MESSAGES[state.language];
  return renderDocument(
    state,
    title,
    `<main>${STEP_RENDERERS[state.step](state)}</main><footer>${privacyNote}</footer>`,
  );
}

/** Chrome applies `form-action` to the redirect after a post too, so it must cover the return address. */
function getFormActionSources(returnUrl: string): string {
  const { origin, protocol } = new URL(returnUrl);
  return `'self' ${protocol.startsWith('http') ? origin : protocol}`;
}

/** Without `returnUrl`, the page can submit no form. */
export function getSecurityHeaders(returnUrl?: string): Record<string, string> {
  const directives = [
    "default-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
    'img-src data:',
    `style-src 'sha256-${hash('sha256', PAGE_STYLE, 'base64')}'`,
    `script-src 'sha256-${hash('sha256', PAGE_SCRIPT, 'base64')}'`,
    `form-action ${returnUrl ? getFormActionSources(returnUrl) : "'none'"}`,
  ];
  return {
    'Content-Security-Policy': directives.join('; '),
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
  };
}
