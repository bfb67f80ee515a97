import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { Page, PageScroll } from "@/components/ui/page";
import { ErrorState } from "@/components/ui/query-state";
import { TopBar } from "@/components/ui/top-bar";

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Page>
      {navigation.canGoBack() && <TopBar title="Something went wrong" />}
      <PageScroll>
        <ErrorState onRetry={resetErrorBoundary} what="this screen" />
      </PageScroll>
    </Page>
  );
}

/** A crash in one screen leaves the others usable. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
