import { createRoot } from "react-dom/client";
import { Modal, ScrollView, View } from "react-native";
import { Button } from "./button";
import { Card } from "./card";
import { DoubleTapShield } from "./double-tap";
import type { Question } from "./question";
import { Text } from "./text";

/** Alert.alert shows nothing in a browser. */
export const confirm = ({
  title,
  message,
  action,
}: Question): Promise<boolean> =>
  new Promise((resolve) => {
    const root = createRoot(document.createElement("div"));
    const answer = (isConfirmed: boolean) => {
      root.unmount();
      resolve(isConfirmed);
    };
    root.render(
      <Modal
        aria-label={title}
        onRequestClose={() => answer(false)}
        transparent
      >
        <ScrollView
          className="bg-scrim"
          contentContainerClassName="grow items-center justify-center p-6"
        >
          <Card className="w-full max-w-90 p-5">
            <Text level={1} variant="heading">
              {title}
            </Text>
            <Text tone="ink-soft">{message}</Text>
            <View className="mt-3 flex-row flex-wrap justify-end gap-2">
              <Button
                label="Cancel"
                onPress={() => answer(false)}
                variant="outline"
              />
              <Button
                label={action}
                onPress={() => answer(true)}
                variant="danger"
              />
            </View>
          </Card>
        </ScrollView>
        <DoubleTapShield />
      </Modal>
    );
  });
