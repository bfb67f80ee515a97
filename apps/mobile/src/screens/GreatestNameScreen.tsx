import { Page } from "@/components/ui/page";

export const GreatestNameScreen = () => <Page />;
