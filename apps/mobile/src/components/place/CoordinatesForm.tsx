import { type Point, parseCoordinates } from "@devotional/library";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { findNearbyCities } from "@/lib/db/cities";
import { readMoment } from "@/lib/device/clock";
import { type PlaceSettings, settingsFor } from "@/lib/place";
import { type ZoneChoice, zoneChoices } from "./zone-choices";

const schema = z.object({
  point: z.string().transform((text, context) => {
    const parsed = parseCoordinates(text);
    if (parsed.ok) {
      return { lat: parsed.lat, lon: parsed.lon };
    }
    context.addIssue(parsed.message);
    return z.NEVER;
  }),
});

export function CoordinatesForm({
  onChoose,
}: {
  onChoose: (place: PlaceSettings) => void;
}) {
  const [clocks, setClocks] = useState<(ZoneChoice & Point)[]>([]);
  const showTime = useTimeFormat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { point: "" },
  });

  const choose = (choice: ZoneChoice & Point) =>
    onChoose(settingsFor("manual", { ...choice, name: null }));

  const submit = handleSubmit(async ({ point }) => {
    const choices = zoneChoices(
      await findNearbyCities(point),
      readMoment()
    ).map((choice) => ({ ...choice, ...point }));
    const [first, second] = choices;
    if (first && !second) {
      choose(first);
    } else {
      setClocks(choices);
    }
  });

  return (
    <>
      <Controller
        control={control}
        name="point"
        render={({ field, fieldState }) => (
          <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            error={fieldState.error?.message}
            keyboardType="numbers-and-punctuation"
            label="Latitude and longitude"
            onChangeText={(text) => {
              setClocks([]);
              field.onChange(text);
            }}
            onSubmitEditing={() => submit()}
            value={field.value}
          />
        )}
      />
      <Text variant="caption">For example 51.5, -0.12 or 51°30′N 0°07′W</Text>
      {clocks.length === 0 ? (
        <Button label="Use these coordinates" onPress={() => submit()} />
      ) : (
        <Group title="Which clock is kept there?">
          {clocks.map((choice) => (
            <Row
              caption={choice.description}
              key={choice.zone}
              onPress={() => choose(choice)}
              title={showTime(choice.time)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
