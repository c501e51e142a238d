import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shared } from '~/src/styles/shared';

export function Direction({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const [lang, dir] = [i18n.language, i18n.dir()];
  // Dialogs are drawn outside this view, and a screen reader takes its voice from the page.
  useLayoutEffect(() => void Object.assign(document.documentElement, { lang, dir }), [lang, dir]);
  return (
    <View {...{ dir }} style={shared.fill}>
      {children}
    </View>
  );
}
