import { nearestCity, searchCities, suggestCities } from "@devotional/library";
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
  ])("puts the right city first for %s", async (query, label) => {
    expect((await labels(query))[0]).toMatch(label);
  });

  it.each([
    ["America/Chicago", "Chicago"],
    ["Atlantic/Reykjavik", "Reykjavík"],
    ["UTC", "Shanghai"],
  ])("on the clock of %s, first suggests %s", async (zone, name) => {
    const cities = await suggestCities(db, zone);
    expect(cities).toHaveLength(20);
    expect(cities[0].name).toBe(name);
  });

  it.each(["%", "_", "'", "🙏", "zzzz", "a ".repeat(2500)])(
    "finds nothing for input %#",
    async (query) => {
      expect(await labels(query)).toEqual([]);
    }
  );

  it("gives no two cities the same label, and none a bare code", async () => {
    const rows = await db.all("select name, detail from city");
    const distinct = new Set(rows.map((row) => `${row.name}|${row.detail}`));
    expect(distinct.size).toBe(rows.length);
    expect(rows.filter((row) => /(^|, )\w?\w?(,|$)/.test(row.detail))).toEqual(
      []
    );
  });

  it.each([
    ["kyiv", "Europe/Kyiv", 120],
    ["ciudad juarez", "America/Ciudad_Juarez", -420],
    ["almaty", "Asia/Almaty", 300],
    ["sydney", "Australia/Sydney", 600],
    ["london", "Europe/London", 0],
    ["st johns canada", "America/St_Johns", -210],
    ["urumqi", "Asia/Shanghai", 480],
  ])("knows the zone of %s", async (query, zone, utcOffsetMinutes) => {
    expect((await searchCities(db, query))[0]).toMatchObject({
      zone,
      utcOffsetMinutes,
    });
  });
});

describe("the nearest city", () => {
  it("is Acre for Bahjí", async () => {
    expect(await nearestCity(db, { lat: 32.9436, lon: 35.0919 })).toMatchObject(
      {
        name: "Acre",
        distanceKm: expect.closeTo(2.2, 0),
      }
    );
  });

  it("agrees with a scan of every city, at the poles and the date line too", async () => {
    const cities = await db.all("select lat, lon from city");
    const unit = ({ lat, lon }) => {
      const [up, round] = [lat, lon].map((n) => (n * Math.PI) / 180);
      const level = Math.cos(up);
      return [level * Math.cos(round), level * Math.sin(round), Math.sin(up)];
    };
    const vectors = cities.map(unit);
    const point = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    await fc.assert(
      fc.asyncProperty(point, async (at) => {
        const [x, y, z] = unit(at);
        const cosine = Math.max(
          ...vectors.map(([a, b, c]) => a * x + b * y + c * z)
        );
        expect((await nearestCity(db, at)).distanceKm).toBeCloseTo(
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
