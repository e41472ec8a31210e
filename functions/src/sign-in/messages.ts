import type { Language } from '@core/common/languages';

const en = {
  title: 'Sign in',
  emailIntro: 'Enter your work e-mail address and we will send you a six-digit code.',
  emailLabel: 'E-mail address',
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeIntro: 'We sent a six-digit code to',
  codeLabel: 'Code',
  submitCode: 'Sign in',
  resendCode: 'Send a new code',
  changeAddress: 'Use another address',
  privacyNote: 'Your address only identifies your account. No tracking.',
  mailSubject: 'Your Tallgrass sign-in code',
  formatMailText: (code: string, minutes: number) =>
    `Your Tallgrass sign-in code is ${code}\n\nIt works once, for ${minutes} minutes. Do not share it. If you did not ask for it, ignore this e-mail.`,
};

/** The text of the hosted page and of the mail. */
export const MESSAGES: Record<Language, typeof en> = {
  en,
  de: {
    title: 'Anmelden',
    emailIntro:
      'Geben Sie Ihre geschäftliche E-Mail-Adresse ein. Wir senden Ihnen einen sechsstelligen Code.',
    emailLabel: 'E-Mail-Adresse',
    sendCode: 'Code senden',
    codeTitle: 'Prüfen Sie Ihr Postfach',
    codeIntro: 'Wir haben einen sechsstelligen Code gesendet an',
    codeLabel: 'Code',
    submitCode: 'Anmelden',
    resendCode: 'Neuen Code senden',
    changeAddress: 'Andere Adresse verwenden',
    privacyNote: 'Ihre Adresse kennzeichnet nur Ihr Konto. Kein Tracking.',
    mailSubject: 'Ihr Anmeldecode für Tallgrass',
    formatMailText: (code, minutes) =>
      `Ihr Anmeldecode für Tallgrass lautet ${code}\n\nEr gilt einmal, für ${minutes} Minuten. Geben Sie ihn nicht weiter. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
  },
  es: {
    title: 'Iniciar sesión',
    emailIntro: 'Escribe tu correo del trabajo y te enviaremos un código de seis dígitos.',
    emailLabel: 'Correo electrónico',
    sendCode: 'Enviar código',
    codeTitle: 'Revisa tu correo',
    codeIntro: 'Hemos enviado un código de seis dígitos a',
    codeLabel: 'Código',
    submitCode: 'Iniciar sesión',
    resendCode: 'Enviar un código nuevo',
    changeAddress: 'Usar otra dirección',
    privacyNote: 'Tu dirección solo identifica tu cuenta. Sin seguimiento.',
    mailSubject: 'Tu código de acceso a Tallgrass',
    formatMailText: (code, minutes) =>
      `Tu código de acceso a Tallgrass es ${code}\n\nSirve una sola vez, durante ${minutes} minutos. No lo compartas. Si no lo has pedido, ignora este correo.`,
  },
};
