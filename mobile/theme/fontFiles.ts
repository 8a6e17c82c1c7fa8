import { Cousine_400Regular } from '@expo-google-fonts/cousine/400Regular';
import { Gelasio_400Regular_Italic } from '@expo-google-fonts/gelasio/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import Feather from '@expo/vector-icons/Feather';

/** Each weight is imported by its own path: a family's index would bundle every weight. */
export const fontFiles = {
  Inter_400Regular,
  Inter_500Medium,
  Gelasio_400Regular_Italic,
  Cousine_400Regular,
  ...Feather.font,
};
