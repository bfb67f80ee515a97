import { Page } from "@/components/ui/page";

export const PrayerBookScreen = () => <Page />;
