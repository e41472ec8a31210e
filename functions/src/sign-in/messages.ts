import type { Language } from '@core/common/languages';

const en = {
  title: 'Sign in',
  emailIntro: 'Enter your work e-mail address and we will send you a six-digit code.',
  emailLabel: 'E-mail address',
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeIntro: 'We sent a six-digit code to',
  longCodeIntro:
    'Many codes were requested, so this one has 16 digits. It is in the latest e-mail, sent within the last 15 minutes to',
  codeResent: 'A new code is on its way. Use the latest e-mail.',
  codeLabel: 'Code',
  submitCode: 'Sign in',
  resendCode: 'Send a new code',
  changeAddress: 'Use another address',
  privacyNote: 'Your address identifies your account. No tracking.',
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
    longCodeIntro:
      'Es wurden viele Codes angefordert, daher hat dieser 16 Ziffern. Er steht in der neuesten E-Mail, gesendet in den letzten 15 Minuten an',
    codeResent: 'Ein neuer Code ist unterwegs. Verwenden Sie die neueste E-Mail.',
    codeLabel: 'Code',
    submitCode: 'Anmelden',
    resendCode: 'Neuen Code senden',
    changeAddress: 'Andere Adresse verwenden',
    privacyNote: 'Ihre Adresse kennzeichnet Ihr Konto. Kein Tracking.',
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
    longCodeIntro:
      'Se han pedido muchos códigos, así que este tiene 16 dígitos. Está en el último correo, enviado en los últimos 15 minutos a',
    codeResent: 'Hay un código nuevo en camino. Usa el último correo.',
    codeLabel: 'Código',
    submitCode: 'Iniciar sesión',
    resendCode: 'Enviar un código nuevo',
    changeAddress: 'Usar otra dirección',
    privacyNote: 'Tu dirección identifica tu cuenta. Sin seguimiento.',
    mailSubject: 'Tu código de acceso a Tallgrass',
    formatMailText: (code, minutes) =>
      `Tu código de acceso a Tallgrass es ${code}\n\nSirve una sola vez, durante ${minutes} minutos. No lo compartas. Si no lo has pedido, ignora este correo.`,
  },
};
