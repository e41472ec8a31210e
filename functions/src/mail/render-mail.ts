// Mail apps drop most CSS and block images, so this is one column of tables with inline styles, and loads nothing.
import type { Language } from '@core/common/languages';
import escapeHtml from 'escape-html';

import type { Entry, Line, MailContent, Section, Tone } from './mail-content';
import type { Mail } from './mailer';
import { MAIL_MESSAGES } from './messages';

interface MailFrame {
  language: Language;
  workspaceName: string;
  dateText: string;
  getOpenUrl: (path: string) => string;
  stopUrl: string;
}

type TextColor = Tone | 'text';

// The colours repeat the app's theme, which the server cannot import: light, then dark.
const TEXT_COLORS: Record<TextColor, [string, string]> = {
  text: ['#404040', '#d9d9d9'],
  muted: ['#636363', '#a8a8a8'],
  brand: ['#166534', '#22c55e'],
  danger: ['#b91c1c', '#f87171'],
  warning: ['#92400e', '#fcd34d'],
};
const DARK_STYLE = `@media (prefers-color-scheme: dark) {
.page { background: #1c1c1c !important; }
.card { background: #262626 !important; }
.card, .row { border-color: #454545 !important; }
${Object.entries(TEXT_COLORS)
  .map(([name, [, dark]]) => `.${name} { color: ${dark} !important; }`)
  .join('\n')}
}`;
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function renderColor(color: TextColor, style: string): string {
  return `class="${color}" style="color:${TEXT_COLORS[color][0]};${style}"`;
}

function renderBlock(text: string | undefined, color: TextColor, style: string): string {
  return text ? `<div ${renderColor(color, style)}>${escapeHtml(text)}</div>` : '';
}

function renderLink(label: string, url: string, color: TextColor, style: string): string {
  const attributes = renderColor(color, `display:inline-block;padding:12px 0;line-height:20px;${style}`);
  return `<a href="${escapeHtml(url)}" ${attributes}>${escapeHtml(label)}</a>`;
}

function renderLine({ highlight, text = '', isMuted }: Line): string {
  const lead = highlight
    ? `<b ${renderColor(highlight.tone, 'font-weight:600')}>${escapeHtml(highlight.text)}</b> `
    : '';
  return `<div ${renderColor(isMuted ? 'muted' : 'text', 'font-size:14px')}>${lead}${escapeHtml(text)}</div>`;
}

function renderRow(content: string, padding: string): string {
  return `<tr><td class="row" style="padding:${padding};border-top:1px solid #e5e5e5">${content}</td></tr>`;
}

function renderEntry({ label, valueText, lines }: Entry): string {
  const parts = [
    renderBlock(label, 'muted', 'font-size:14px'),
    renderBlock(valueText, 'text', 'font-size:28px;line-height:36px;font-weight:700'),
    ...lines.map(renderLine),
  ];
  return renderRow(parts.join(''), '12px 16px');
}

function renderSection({ title, path, isWarning, entries, notes }: Section, frame: MailFrame): string {
  const stripe = `border-top:4px solid ${isWarning ? '#f59e0b' : '#15803d'};border-radius:7px 7px 0 0`;
  const footer = [
    ...notes.map((note) => renderBlock(note, 'muted', 'font-size:13px')),
    renderLink(
      MAIL_MESSAGES[frame.language].open,
      frame.getOpenUrl(path),
      'brand',
      'font-size:15px;font-weight:600',
    ),
  ];
  return `<table ${TABLE_ATTRIBUTES} class="card" style="margin-top:12px;background:#fafafa;border:1px solid #d4d4d4;border-radius:8px">
<tr><td style="padding:12px 16px;${stripe}"><h2 ${renderColor('text', 'margin:0;font-size:16px')}>${escapeHtml(title)}</h2></td></tr>
${entries.map(renderEntry).join('\n')}
${renderRow(footer.join(''), notes.length > 0 ? '10px 16px 0' : '0 16px')}
</table>`;
}

/** What a mail app shows under the subject. */
function getPreviewText({ sections }: MailContent): string {
  const entries = sections[0]?.entries ?? [];
  return entries.flatMap(({ label, valueText }) => (valueText ? `${label}: ${valueText}` : [])).join(', ');
}

function renderHtml(content: MailContent, frame: MailFrame): string {
  const { title, sections, notes = [], stop } = content;
  const { language, workspaceName, dateText, stopUrl } = frame;
  const { reasons, stopLabels } = MAIL_MESSAGES[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>${escapeHtml(title)}</title>
<style>${DARK_STYLE}</style>
</head>
<body class="page" style="margin:0;background:#e8e8e8">
<div style="display:none">${escapeHtml(getPreviewText(content))}</div>
<table ${TABLE_ATTRIBUTES} align="center" style="max-width:560px;table-layout:fixed">
<tr><td style="padding:20px 16px;font-family:${FONT_FAMILY};line-height:1.45;word-break:break-word">
${renderBlock('Tallgrass', 'brand', 'font-size:15px;font-weight:700')}
<h1 ${renderColor('text', 'margin:4px 0 2px;font-size:22px;line-height:28px')}>${escapeHtml(title)}</h1>
${renderBlock(`${workspaceName} · ${dateText}`, 'muted', 'font-size:14px;padding-bottom:4px')}
${sections.map((section) => renderSection(section, frame)).join('\n')}
${notes.map((note) => renderBlock(note, 'text', 'font-size:14px;padding-top:16px')).join('')}
${renderBlock(reasons[stop.topic], 'muted', 'font-size:13px;padding-top:20px')}
${renderLink(stopLabels[stop.topic], stopUrl, 'muted', 'font-size:13px')}
</td></tr>
</table>
</body>
</html>`;
}

function joinTexts(texts: (string | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

function renderEntryText({ label, valueText, lines }: Entry): string {
  const lineTexts = lines.map(({ highlight, text }) => joinTexts([highlight?.text, text], ' '));
  return joinTexts([joinTexts([label, valueText], ': '), ...lineTexts], '\n  ');
}

function renderText({ title, sections, notes = [], stop }: MailContent, frame: MailFrame): string {
  const { open, reasons, stopLabels } = MAIL_MESSAGES[frame.language];
  const sectionTexts = sections.map((section) =>
    [
      section.title,
      ...section.entries.map(renderEntryText),
      ...section.notes,
      `${open}: ${frame.getOpenUrl(section.path)}`,
    ].join('\n'),
  );
  const heading = `${title}\n${frame.workspaceName} · ${frame.dateText}`;
  const footer = `${reasons[stop.topic]}\n${stopLabels[stop.topic]}: ${frame.stopUrl}`;
  return joinTexts([heading, ...sectionTexts, ...notes, footer], '\n\n');
}

export function renderMail(content: MailContent, frame: MailFrame): Omit<Mail, 'to' | 'id'> {
  return {
    subject: `${content.title} · ${frame.workspaceName}`
      .replace(/\p{Cc}+/gu, ' ')
      // A mail app would decode "=?utf-8?…?=" in a name as an RFC 2047 word.
      .replaceAll('=?', '= ?'),
    text: renderText(content, frame),
    html: renderHtml(content, frame),
    stopUrl: frame.stopUrl,
  };
}
