import { clockIn, isKnownZone } from "@devotional/almanac";
import { parseCoordinates } from "@devotional/library";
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
import { findNearestCity } from "@/lib/db/cities";
import { readMoment } from "@/lib/device/clock";
import { type PlaceSettings, settingsFor } from "@/lib/place";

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

interface ClockChoice {
  name: string;
  place: PlaceSettings;
  time: string;
}

/** Coordinates carry no zone: it is the phone's, or that of the nearest city. */
async function clocksFor(point: {
  lat: number;
  lon: number;
}): Promise<[ClockChoice, ...ClockChoice[]]> {
  const moment = readMoment();
  const phone = {
    name: "This device’s clock",
    time: moment.time,
    place: settingsFor("manual", { ...moment, ...point, name: null }),
  };
  const city = await findNearestCity(point);
  if (!(city && isKnownZone(city.zone))) {
    return [phone];
  }
  const { time } = clockIn({ instant: moment.instant, zone: city.zone });
  const nearest = {
    name: `As in ${city.name}`,
    time,
    place: settingsFor("manual", { ...city, ...point, name: null }),
  };
  return time === moment.time ? [nearest] : [nearest, phone];
}

export function CoordinatesForm({
  onChoose,
}: {
  onChoose: (place: PlaceSettings) => void;
}) {
  const [clocks, setClocks] = useState<ClockChoice[]>([]);
  const showTime = useTimeFormat();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { point: "" },
  });

  const submit = handleSubmit(async ({ point }) => {
    const choices = await clocksFor(point);
    if (choices.length === 1) {
      onChoose(choices[0].place);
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
        <Group title="What time is it there now?">
          {clocks.map(({ name, time, place }) => (
            <Row
              caption={name}
              key={name}
              onPress={() => onChoose(place)}
              title={showTime(time)}
            />
          ))}
        </Group>
      )}
    </>
  );
}
