import { domainToASCII } from 'node:url';

/**
 * The same for ana@bücher.example and ana@xn--bcher-kva.example. Unlike `mailboxOf` it keeps what
 * follows a plus sign, which makes another account. The result is stored, so it must never change.
 */
export function asciiAddress(email: string): string {
  const [name = '', domain = ''] = email.split('@');
  return `${name}@${domainToASCII(domain) || domain}`;
}
