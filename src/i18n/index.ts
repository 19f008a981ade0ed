import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as account from './en/account';
import * as alerts from './en/alerts';
import * as assets from './en/assets';
import * as common from './en/common';
import * as entries from './en/entries';
import * as photos from './en/photos';
import * as sync from './en/sync';

const translation = { ...account, ...alerts, ...assets, ...common, ...entries, ...photos, ...sync };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});
