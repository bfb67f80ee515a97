import AppWindow from "lucide-react-native/icons/app-window";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Page, PageScroll } from "@/components/ui/page";
import type { StartUpProblem } from "./useStartUp";

const NOTICES = {
  "open-elsewhere": {
    icon: AppWindow,
    title: "The app is open in another tab",
    message: "Close that tab, and this one will open by itself.",
  },
  "not-started": {
    icon: CircleAlert,
    title: "The app could not start",
    message: `Your saved data is untouched. Check ${process.env.EXPO_OS === "web" ? "your connection" : "that this device has free space"} and try again.`,
  },
  "newer-data": {
    icon: CircleAlert,
    title: "This app needs updating",
    message:
      "Your journal and devotions were saved by a newer version. They are untouched, and will open once you update.",
  },
  unreadable: {
    icon: CircleAlert,
    title: "Your saved data would not open",
    message:
      "Nothing has been deleted. Check that this device has free space and try again.",
  },
};

interface Props {
  onRetry: () => void;
  problem: StartUpProblem;
}

export function StartUpNotice({ problem, onRetry }: Props) {
  return (
    <Page>
      <PageScroll>
        <EmptyState {...NOTICES[problem]} level={1}>
          {(problem === "not-started" || problem === "unreadable") && (
            <Button label="Try again" onPress={onRetry} />
          )}
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
