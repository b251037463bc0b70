import type { Language } from '@carreta/domain/api/auth';

interface MailContent {
  subject: string;
  text: string;
}

export function buildInviteMail(
  language: Language,
  companyName: string,
  code: string,
  validDays: number,
): MailContent {
  if (language === 'es') {
    return {
      subject: `${companyName} le invita a Carreta`,
      text: `${companyName} le invita a su equipo en Carreta.\n\nAbra Carreta, toque «Tengo un código de invitación» y escriba este correo y el código:\n\n${code}\n\nSirve una vez y vence en ${validDays} días.`,
    };
  }
  return {
    subject: `${companyName} invites you to Carreta`,
    text: `${companyName} invites you to its team on Carreta.\n\nOpen Carreta, tap "I have an invite code" and enter this email address and the code:\n\n${code}\n\nIt works once and expires in ${validDays} days.`,
  };
}

export function buildPasswordResetMail(
  language: Language,
  companyName: string,
  code: string,
  validMinutes: number,
): MailContent {
  if (language === 'es') {
    return {
      subject: 'Su código para cambiar la contraseña de Carreta',
      text: `Escriba este código en Carreta para cambiar la contraseña de su cuenta en ${companyName}:\n\n${code}\n\nVence en ${validMinutes} minutos. Si usted no lo pidió, ignore este correo.`,
    };
  }
  return {
    subject: 'Your Carreta password reset code',
    text: `Enter this code in Carreta to change the password of your account at ${companyName}:\n\n${code}\n\nIt expires in ${validMinutes} minutes. If you did not ask for it, ignore this mail.`,
  };
}
