import Archive from "lucide-react-native/icons/archive";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { WelcomeRestore } from "@/components/backup/WelcomeRestore";
import { Sky } from "@/components/devotion/Sky";
import { INDEPENDENCE_NOTICE } from "@/components/settings/notices";
import { Button } from "@/components/ui/button";
import { Page, PageScroll } from "@/components/ui/page";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { ScreenProps } from "@/lib/routes";

const PROMISES = [
  {
    icon: WifiOff,
    title: "Works offline",
    caption: "The Writings, the calendar and the compass are all on board.",
  },
  {
    icon: ShieldCheck,
    title: "Private",
    caption: "No account, tracking or adverts. The app sends nothing anywhere.",
  },
  {
    icon: Archive,
    title: "Yours to keep",
    caption:
      "What you write stays out of cloud backups, so save a backup file before you change phones.",
  },
];

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <PageScroll bottomInset={bottom} className="gap-3 px-6">
        <View className="grow items-center justify-center gap-2 pb-2">
          <Sky />
          <Text className="mt-2 text-center" level={1} variant="title">
            Devotional Journal
          </Text>
          <Text className="text-center" tone="ink-soft">
            A little time with the Bahá’í Writings, each morning and evening.
          </Text>
        </View>
        <View className="pb-1">
          {PROMISES.map((promise) => (
            <Row className="px-0" key={promise.title} {...promise} />
          ))}
        </View>
        <View className="gap-1">
          <Button
            label="Continue"
            onPress={() => navigation.navigate("WelcomePlace")}
          />
          <WelcomeRestore />
        </View>
        <Text className="text-center" variant="caption">
          {INDEPENDENCE_NOTICE}
        </Text>
      </PageScroll>
    </Page>
  );
}
