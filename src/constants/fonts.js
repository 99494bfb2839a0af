import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { BOLD, REGULAR } from './theme';

// By path, since the package's index would bundle all of its weights.
export const FONT_FILES = {
  [REGULAR]: require('@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf'),
  [BOLD]: require('@expo-google-fonts/public-sans/700Bold/PublicSans_700Bold.ttf'),
  ...MaterialCommunityIcons.font,
};
