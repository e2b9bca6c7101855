import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../../styles/theme';
import { useSettings } from './useSettings';

/** The theme that the settings ask for. `<App>` hands it down, and the rest read `useTheme()`. */
export function useAppTheme(): Theme {
  const system = useColorScheme();
  const { theme } = useSettings().settings;
  return (theme === 'system' ? system : theme) === 'dark' ? darkTheme : lightTheme;
}
