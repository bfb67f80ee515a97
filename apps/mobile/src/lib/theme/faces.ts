import { GentiumBookPlus_400Regular } from "@expo-google-fonts/gentium-book-plus/400Regular";
import { GentiumBookPlus_400Regular_Italic } from "@expo-google-fonts/gentium-book-plus/400Regular_Italic";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";

export const FACES = {
  GentiumBookPlus_400Regular,
  GentiumBookPlus_400Regular_Italic,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};
