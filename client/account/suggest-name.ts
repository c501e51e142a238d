import { profileInputSchema } from '~/protocol/profile';

/** "Ana Silva" for ana.silva@example.com; empty when the address holds no usable name. */
export function suggestName(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[\p{L}\p{M}]+/gu) ?? [];
  const name = words.map((word) => word.replace(/^./u, (first) => first.toUpperCase())).join(' ');
  return profileInputSchema.shape.displayName.safeParse(name).data ?? '';
}
