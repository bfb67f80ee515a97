import { type ReactNode, Suspense, useDeferredValue } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { Text } from "@/components/ui/text";

interface Props {
  children: ReactNode;
  label: string;
  size: number;
}

/** Holds a round drawing's place while it loads. If it fails, the words around it still serve. */
export function DrawingFrame({ label, size, children }: Props) {
  // The words are painted first. A Suspense fallback, once shown, would stay for 300 ms.
  const isPainted: boolean = useDeferredValue(true, false);
  return (
    <ErrorBoundary
      fallback={
        <Text className="text-center" variant="caption">
          The drawing could not be loaded.
          {process.env.EXPO_OS === "web" &&
            " Reload the page once you are online."}
        </Text>
      }
    >
      <View
        accessible
        aria-label={label}
        className="self-center"
        role="img"
        style={{ width: size, height: size }}
      >
        <Suspense>
          {isPainted ? (
            children
          ) : (
            <View className="m-[12%] flex-1 rounded-full bg-well" />
          )}
        </Suspense>
      </View>
    </ErrorBoundary>
  );
}
