import {
  nearestCities,
  placeNameAt,
  searchCities,
  suggestCities,
} from "@devotional/library";
import initSqlite from "@sqlite.org/sqlite-wasm";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { writeCities } from "./write-cities";

const file = new (await initSqlite()).oo1.DB();
file.transaction(writeCities);
const db = {
  all: async (sql, params = []) =>
    file.selectObjects(sql, params.length > 0 ? params : undefined),
};

const labels = async (query) =>
  (await searchCities(db, query)).map((city) => `${city.name}, ${city.detail}`);

describe("city search", () => {
  it.each([
    ["‘Akká", /^Acre, .*Israel$/],
    ["akko", /^Acre, .*Israel$/],
    ["ACRE", /^Acre, .*Israel$/],
    ["haifa", /^Haifa, Israel$/],
    ["Ṭihrán", /^Tehran, Iran$/],
    ["tehran", /^Tehran, Iran$/],
    ["new york", /^New York City, New York, United States$/],
    ["chicago", /^Chicago, Illinois, United States$/],
    ["reykjavik", /^Reykjavík/],
    ["tromso", /^Tromsø/],
    ["lodz", /^Łódź/],
    ["diyarbakir", /^Diyarbakır/],
    ["giessen", /^Gießen/],
    ["zuerich", /^Zürich/],
    ["winston salem", /^Winston-Salem/],
    ["saint louis", /^St\. Louis, Missouri/],
    ["St. Petersburg", /^Saint Petersburg, .*Russia/],
    ["st johns canada", /^St\. John's, Newfoundland/],
    ["portland", /^Portland, Oregon/],
    ["portland maine", /^Portland, Maine/],
    ["Portland, ME", /^Portland, Maine/],
    ["London", /^London, England/],
    ["London, Canada", /^London, Ontario/],
    ["york", /^York, England/],
    ["york uk", /^York, England/],
    ["vaduz", /^Vaduz, Liechtenstein/],
    ["funafuti", /^Funafuti, Tuvalu/],
    ["apia", /^Apia, .*Samoa/],
    ["Lerwick", /^Lerwick, Scotland/],
    ["Iqaluit", /^Iqaluit, Nunavut/],
    ["Page", /^Page, Arizona/],
    ["Cunnamulla qld", /^Cunnamulla, Queensland/],
    ["Sydney NSW", /^Sydney, New South Wales/],
    ["Sydney NS Canada", /^Sydney, Nova Scotia/],
    ["Vancouver BC", /^Vancouver, British Columbia/],
    ["Vancouver WA", /^Vancouver, Washington/],
    ["Campinas SP", /^Campinas, São Paulo/],
    ["portland m", /^Portland, Oregon/],
    ["new y", /^New York City/],
    ["s", /^Shanghai/],
    ["Sao Paolo", /^São Paulo, Brazil/],
    ["vancuver bc", /^Vancouver, British Columbia/],
    ["chicaog", /^Chicago/],
    ["lerrwick", /^Lerwick/],
    ["Sydney, N.S.", /^Sydney, Nova Scotia/],
    ["St. John's, N.L.", /^St\. John's, Newfoundland/],
    ["Washington, D.C.", /^Washington, D\.C\./],
    ["Lerwick, Shetland Islands", /^Lerwick, Scotland/],
    ["Ennis Co. Clare", /^Ennis, .*Ireland/],
    ["Portland ME 04101", /^Portland, Maine/],
    ["Richmond Vic Australia", /^Richmond, Victoria/],
    ["Toronto Ontaro", /^Toronto, Ontario/],
    ["Cape Town SA", /^Cape Town/],
    ["Sao Paulo Brasil", /^São Paulo, Brazil/],
    ["Quebec City", /^Québec, Canada/],
    ["Panama City", /^Panamá, .*Panama$/],
    ["Gothenburg", /^Göteborg/],
  ])("puts the right city first for %s", async (query, label) => {
    expect((await labels(query))[0]).toMatch(label);
  });

  it.each([
    ["America/Chicago", "Chicago"],
    ["Atlantic/Reykjavik", "Reykjavík"],
    ["UTC", "Shanghai"],
  ])("on the clock of %s, first suggests %s", async (zone, name) => {
    expect((await suggestCities(db, zone))[0].name).toBe(name);
  });

  it.each(["%", "_", "'", "🙏", "zzzz", "a ".repeat(2500)])(
    "finds nothing for input %#",
    async (query) => {
      expect(await labels(query)).toEqual([]);
    }
  );

  it("takes any text as text", async () => {
    const piece = fc.constantFrom(
      ...'"*_-(:^ ',
      "AND",
      "OR",
      "NOT",
      "NEAR",
      "é",
      "東",
      "𐐀"
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece), async (pieces) => {
        expect((await labels(pieces.join(""))).length).toBeLessThanOrEqual(20);
      }),
      { seed: 19, numRuns: 100 }
    );
  });

  it("finds any place by its name and region, under a label of its own", async () => {
    const sample = await db.all(
      `select c.id, concat_ws(' ', name, region) as query
       from city c join city_area a on a.id = area_id where c.id % 1201 = 0`
    );
    expect(sample.length).toBeGreaterThan(90);
    await Promise.all(
      sample.map(async ({ id, query }) => {
        const found = await searchCities(db, query);
        expect(
          found.map((city) => city.id),
          query
        ).toContain(id);
        expect(new Set(await labels(query)).size, query).toBe(found.length);
      })
    );
  });

  it("takes under 8 MB", () => {
    file.exec("vacuum");
    expect(
      file.selectValue("pragma page_count") *
        file.selectValue("pragma page_size")
    ).toBeLessThan(8e6);
  });

  it.each([
    ["kyiv", "Europe/Kyiv", 120],
    ["ciudad juarez", "America/Ciudad_Juarez", -420],
    ["almaty", "Asia/Almaty", 300],
    ["sydney", "Australia/Sydney", 600],
    ["london", "Europe/London", 0],
    ["st johns canada", "America/St_Johns", -210],
    ["urumqi", "Asia/Shanghai", 480],
    ["page", "America/Phoenix", -420],
    ["tuba city", "America/Denver", -420],
    ["canoas costa rica", "America/Costa_Rica", -360],
  ])("knows the zone of %s", async (query, zone, utcOffsetMinutes) => {
    expect((await searchCities(db, query))[0]).toMatchObject({
      zone,
      utcOffsetMinutes,
    });
  });
});

describe("the name of a position", () => {
  it.each([
    ["Berlin, not its district", 52.52, 13.405, "Berlin"],
    ["Madrid, not its district", 40.4189, -3.7047, "Madrid"],
    ["Warsaw, whose districts are listed as towns", 52.193, 21.035, "Warsaw"],
    ["a town of its own beside a city", 42.07, -87.72, "Wilmette"],
    ["its own side of a border", 42.3, -83.02, "Windsor"],
    ["the town nearest to Bahjí", 32.9436, 35.0919, "Acre"],
    ["nothing at sea", 0, -30, null],
  ])("is %s", async (_, lat, lon, name) => {
    expect(await placeNameAt(db, { lat, lon })).toBe(name);
  });
});

describe("the nearest city", () => {
  it("agrees with a scan of every city, at the poles and the date line too", async () => {
    const vectors = file
      .selectArrays("select x, y, z from city")
      .map((vector) => vector.map((n) => n / Math.hypot(...vector)));
    const unit = ({ lat, lon }) => {
      const [up, round] = [lat, lon].map((n) => (n * Math.PI) / 180);
      const level = Math.cos(up);
      return [level * Math.cos(round), level * Math.sin(round), Math.sin(up)];
    };
    const point = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    await fc.assert(
      fc.asyncProperty(point, async (at) => {
        const [x, y, z] = unit(at);
        const cosine = vectors.reduce(
          (most, [a, b, c]) => Math.max(most, a * x + b * y + c * z),
          -1
        );
        expect((await nearestCities(db, at, 3))[0].distanceKm).toBeCloseTo(
          Math.acos(cosine) * 6371.0088,
          1
        );
      }),
      {
        seed: 19,
        numRuns: 25,
        examples: [[{ lat: -17, lon: -180 }], [{ lat: 90, lon: 0 }]],
      }
    );
  }, 60_000);
});
