import type { TextProps } from 'react-native';

/** A new tab, so that the visit goes on. The other site learns nothing of this one. */
export const linkProps = (href: string): TextProps =>
  ({ href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' }, dir: 'ltr' }) as TextProps;
