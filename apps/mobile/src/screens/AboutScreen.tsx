import { INDEPENDENCE_NOTICE } from "@/components/settings/notices";
import { Group } from "@/components/ui/card";
import { QueryState } from "@/components/ui/query-state";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useEdition } from "@/lib/db/library";
import { version } from "../../package.json";

const EDITIONS = {
  starter: {
    title: "Starter edition",
    caption:
      "The Hidden Words, Gleanings, and Prayers and Meditations, following older printings, from the bahaiwritings package.",
  },
  full: {
    title: "Full edition",
    caption:
      "The texts of the Bahá’í Reference Library (bahai.org/library), unaltered.",
  },
};

const CREDITS = [
  { title: "Cities", caption: "GeoNames, CC BY 4.0" },
  {
    title: "Time zones",
    caption: "timezone-boundary-builder, © OpenStreetMap contributors, ODbL",
  },
  { title: "Sun and moon", caption: "Astronomy Engine, by Don Cross, MIT" },
  {
    title: "Calendar",
    caption:
      "The Bahá’í World Centre’s table of dates, by way of badiDate, MIT",
  },
  {
    title: "True north",
    caption:
      "World Magnetic Model 2025, NOAA NCEI and the British Geological Survey",
  },
  { title: "Globe", caption: "Natural Earth, public domain" },
  {
    title: "Type and icons",
    caption:
      "Gentium Book Plus (SIL) and Inter (Rasmus Andersson), OFL; Lucide, ISC",
  },
];

export function AboutScreen() {
  const edition = useEdition();
  return (
    <Screen subtitle={`Devotional Journal ${version}`} title="About">
      <Text className="px-1 pt-2">{INDEPENDENCE_NOTICE}</Text>
      <QueryState query={edition} what="the library">
        {(name) => (
          <Group
            note="Copyright © Bahá’í International Community"
            title="The Writings"
          >
            <Row {...EDITIONS[name]} />
          </Group>
        )}
      </QueryState>
      <Group title="This app’s own words">
        <Row
          caption="An AI model chose the daily readings and wrote the histories, lessons and questions. None of this has had institutional review."
          title="Selections and notes"
        />
      </Group>
      <Group title="Privacy">
        <Row
          caption="There is no account, tracking or advertising, and the app makes no network connection. Your journal, marks and place are kept on this device and out of cloud backups."
          title="Nothing is sent anywhere"
        />
      </Group>
      <Group title="Credits">
        {CREDITS.map((credit) => (
          <Row key={credit.title} {...credit} />
        ))}
      </Group>
    </Screen>
  );
}
