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

export function buildDeletionMail(language: Language, isCompanyClosed: boolean): MailContent {
  if (language === 'es') {
    const remainingData = isCompanyClosed
      ? 'La empresa se cerró y sus datos se eliminaron. Solo quedan los comprobantes electrónicos firmados, si los hay, por los cinco años que exige la ley.'
      : 'Los documentos que usted hizo quedan en la empresa, sin su nombre.';
    return {
      subject: 'Su cuenta de Carreta fue eliminada',
      text: `Eliminamos su nombre, correo, contraseña e historial de ubicaciones.\n\n${remainingData}`,
    };
  }
  const remainingData = isCompanyClosed
    ? 'The company was closed and its data deleted. Only signed electronic receipts, if any, stay for the five years that the law requires.'
    : 'The documents that you made stay with the company, without your name.';
  return {
    subject: 'Your Carreta account was deleted',
    text: `We deleted your name, email, password and location history.\n\n${remainingData}`,
  };
}
