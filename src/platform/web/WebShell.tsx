import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors, useColorSchemeName } from '../../theme';
import { SingleTabGate } from './SingleTabGate';

const CHOICE_SELECTOR = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** React Native for Web activates these roles with Enter only, and keyboard users expect Space. */
function activateChoiceOnSpace(event: KeyboardEvent): void {
  if (
    event.key === ' ' &&
    event.target instanceof HTMLElement &&
    event.target.matches(CHOICE_SELECTOR)
  ) {
    event.preventDefault();
    event.target.click();
  }
}

/** What the page needs around the app: its language, its colour scheme and one active tab. */
export function WebShell({ children }: { children: ReactNode }) {
  const { language } = useTranslation().i18n;
  const colorScheme = useColorSchemeName();
  const { background } = useColors();

  useEffect(() => {
    document.documentElement.lang = language;
    Object.assign(document.documentElement.style, { colorScheme, background });
  }, [language, colorScheme, background]);

  useEffect(() => {
    document.addEventListener('keydown', activateChoiceOnSpace);
    return () => document.removeEventListener('keydown', activateChoiceOnSpace);
  }, []);

  return <SingleTabGate>{children}</SingleTabGate>;
}
