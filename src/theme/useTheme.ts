import { useColorScheme } from 'react-native';

import { useSettings } from '../store/settings';
import { PALETTES } from './palette';

export function useTheme() {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme: keyof typeof PALETTES = chosen === 'system' ? system : chosen;
  return { scheme, palette: PALETTES[scheme] };
}
