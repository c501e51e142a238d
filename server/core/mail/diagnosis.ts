import type { MailFault } from '~/protocol/mail';

/** What Nodemailer adds to an error. */
export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

interface Diagnosis {
  fault: MailFault;
  /** For whoever runs the server. */
  cause: string;
}

const isTemporary = ({ responseCode = 0 }: SmtpError): boolean =>
  responseCode >= 400 && responseCode < 500;
const isAboutRecipient = ({ command, responseCode }: SmtpError): boolean =>
  command === 'RCPT TO' && responseCode !== 421;
// A server often objects to us only once it has heard the recipient. 5.7.x is "security or policy".
const isPolicy = ({ response = '' }: SmtpError): boolean =>
  /^530|\b5\.7\.\d|relay|sender|authenticat/i.test(
    response.replace(/\S+@\S+|relay recipient/g, ''),
  );

/** The first that fits. */
const DIAGNOSES: [fits: (error: SmtpError) => boolean, fault: MailFault, cause: string][] = [
  [
    ({ response, message }) => !response && /does not match certificate/.test(message),
    'setup',
    "The mail server's certificate is for another name. Use that name in SMTP_URL, or add ?tls.servername=NAME",
  ],
  [
    ({ response, message }) => !response && /certificate/i.test(message),
    'setup',
    "The mail server's certificate has expired or is not trusted. If it is self-signed, name its file in NODE_EXTRA_CA_CERTS",
  ],
  [
    ({ code, message }) => code === 'ETLS' || /SSL routines/.test(message),
    'setup',
    'TLS with the mail server failed. In SMTP_URL, smtps:// suits port 465 and smtp:// ports 25 and 587',
  ],
  [
    (error) => isTemporary(error) && isAboutRecipient(error),
    'deferred',
    'The mail server put off the recipient',
  ],
  [isTemporary, 'busy', 'The mail server asked us to try later'],
  [({ code }) => code === 'EAUTH', 'setup', 'The mail server refused the login in SMTP_URL'],
  [({ command }) => command === 'DATA', 'refused', 'The mail server refused the message'],
  [
    (error) => isAboutRecipient(error) && isPolicy(error),
    'refused',
    'The mail server will not relay this. Check MAIL_FROM and the login in SMTP_URL',
  ],
  [isAboutRecipient, 'address', 'The mail server refused the recipient'],
  [
    ({ responseCode }) => responseCode !== undefined,
    'setup',
    'The mail server refuses this sender. Check MAIL_FROM and the login in SMTP_URL',
  ],
];

export function diagnose(error: SmtpError): Diagnosis {
  const [, fault = 'unreachable', cause = 'The mail server in SMTP_URL cannot be reached'] =
    DIAGNOSES.find(([fits]) => fits(error)) ?? [];
  return { fault, cause };
}

/** Whether other mail would fare no better. */
export const affectsAll = (fault: MailFault): boolean =>
  ['unreachable', 'busy', 'setup'].includes(fault);

export const isFinal = (fault: MailFault): boolean => ['address', 'refused'].includes(fault);
