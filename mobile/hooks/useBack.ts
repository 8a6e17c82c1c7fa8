import { useNavigation } from '@react-navigation/native';

/** The `leave` button of a pushed `Page`. */
export function useBack(): { icon: 'arrow-left'; label: string; onPress: () => void } {
  const navigation = useNavigation();
  return { icon: 'arrow-left', label: 'Back', onPress: () => navigation.goBack() };
}
