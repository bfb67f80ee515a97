import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTitleOnScroll } from "@/hooks/useTitleOnScroll";
import { Page, PageScroll } from "./page";
import { Text } from "./text";
import { TabTopBar, TopBar, type TopBarProps } from "./top-bar";

interface Props extends TopBarProps {
  children: ReactNode;
  className?: string;
}

/** A scrolling screen above the tabs. For a list, compose Page and TopBar. */
export function Screen({ children, className, ...bar }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <TopBar {...bar} />
      <PageScroll bottomInset={bottom} className={className}>
        {children}
      </PageScroll>
    </Page>
  );
}

interface TitleProps {
  subtitle?: string;
  title: string;
}

export function LargeTitle({ title, subtitle }: TitleProps) {
  return (
    <View className="gap-0.5 pb-1">
      <Text level={1} variant="title">
        {title}
      </Text>
      {subtitle ? <Text tone="ink-soft">{subtitle}</Text> : null}
    </View>
  );
}

/** A scrolling tab. For a list, compose Page, TabTopBar and LargeTitle. */
export function TabScreen({
  title,
  barTitle = title,
  subtitle,
  actions,
  children,
}: Omit<Props, "leading" | "className"> & { barTitle?: string }) {
  const { onScroll, titleOpacity } = useTitleOnScroll();
  return (
    <Page>
      <TabTopBar
        actions={actions}
        title={barTitle}
        titleOpacity={titleOpacity}
      />
      <PageScroll onScroll={onScroll}>
        <LargeTitle subtitle={subtitle} title={title} />
        {children}
      </PageScroll>
    </Page>
  );
}
