// The colours repeat the app's theme, which the server cannot import.
const LIGHT_COLORS = `color-scheme: light; --page: #e8e8e8; --card: #fafafa; --input: #ffffff; --border: #d4d4d4;
  --border-strong: #8a8a8a; --text: #404040; --muted-text: #636363; --brand-text: #166534; --danger-text: #b91c1c;`;
const DARK_COLORS = `color-scheme: dark; --page: #1c1c1c; --card: #262626; --input: #2f2f2f; --border: #454545;
  --border-strong: #858585; --text: #d9d9d9; --muted-text: #a8a8a8; --brand-text: #22c55e; --danger-text: #f87171;`;

export const PAGE_STYLE = `
:root { --brand: #15803d; ${LIGHT_COLORS} }
:root[data-color-scheme='dark'] { ${DARK_COLORS} }
@media (prefers-color-scheme: dark) { :root[data-color-scheme='system'] { ${DARK_COLORS} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 432px; margin: 0 auto; padding: 32px 16px; background: var(--page); color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; justify-content: center; gap: 10px; margin-bottom: 24px;
  font-size: 1.5rem; font-weight: 700; letter-spacing: -0.02em; }
main { display: grid; gap: 8px; padding: 20px; background: var(--card); border: 1px solid var(--border);
  border-top: 6px solid var(--brand); border-radius: 8px; }
footer { margin-top: 16px; color: var(--muted-text); font-size: 0.8125rem; text-align: center; }
h1 { font-size: 1.25rem; letter-spacing: -0.01em; }
p { color: var(--muted-text); font-size: 0.875rem; }
strong { display: block; color: var(--text); font-weight: 600; }
form { display: grid; }
label { margin: 8px 0 6px; font-size: 0.875rem; font-weight: 500; }
input, button { width: 100%; min-height: 48px; border-radius: 6px; font: inherit; }
input { padding: 0 12px; background: var(--input); color: inherit; border: 1px solid var(--border-strong); }
input[aria-invalid] { border-color: var(--danger-text); outline-color: var(--danger-text); }
#code { font-size: 1.5rem; font-weight: 600; letter-spacing: 0.3em; text-align: center; }
#code.long { font-size: 1.125rem; letter-spacing: 0.04em; }
#status { color: var(--brand-text); font-weight: 600; }
#error { margin-top: 6px; color: var(--danger-text); }
button { padding: 8px 12px; border: 0; background: none;
  color: var(--brand-text); font-weight: 600; cursor: pointer; }
.primary { margin-top: 16px; background: var(--brand); color: #ffffff; }
a.primary { padding: 12px; border-radius: 6px; font-weight: 600; text-align: center; text-decoration: none; }
.secondary { min-height: 44px; font-size: 0.875rem; }
button:active, [aria-busy] button { opacity: 0.6; }
:focus-visible { outline: 2px solid var(--brand-text); outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
`;

/** A double tap would use the code up and then show the second request's refusal. */
export const PAGE_SCRIPT = `
addEventListener('submit', (event) => {
  if (document.body.hasAttribute('aria-busy')) event.preventDefault();
  document.body.setAttribute('aria-busy', 'true');
});
addEventListener('pageshow', () => document.body.removeAttribute('aria-busy'));
`;

export const LOGO_SVG = `<svg width="40" height="40" viewBox="0 0 1024 1024" aria-hidden="true">
<rect width="1024" height="1024" rx="228" fill="#15803d"/>
<g transform="translate(222 204.6) scale(5.8)">
  <path d="M3 96V84C3 66 11 53 24 46C21 58 20 70 20 84V96Z" fill="#86efac"/>
  <path d="M27 96V69C27 51 35 38 48 31C45 43 44 55 44 69V96Z" fill="#bbf7d0"/>
  <path d="M51 96V54C51 36 59 23 72 16C69 28 68 40 68 54V96Z" fill="#dcfce7"/>
  <path d="M75 96V38C75 20 83 7 96 0C93 12 92 24 92 38V96Z" fill="#ffffff"/>
</g></svg>`;
