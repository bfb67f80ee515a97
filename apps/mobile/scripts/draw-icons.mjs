// Draws assets/images: the sun rising over an open book. Run with `node scripts/draw-icons.mjs`.
import { readFileSync, writeFileSync } from "node:fs";
import loadCanvasKit from "canvaskit-wasm";

const skia = await loadCanvasKit();
const { dark } = JSON.parse(
  readFileSync(new URL("../src/widgets/identity.json", import.meta.url))
).palette;

// On a grid of 100 by 100, centred on the origin.
const SUN = "M-20 4A20 20 0 1 1 20 4Q8 5 0 11Q-8 5-20 4Z";
const PAGES = "M-36 12Q-14 7 0 19Q14 7 36 12M-36 22Q-14 17 0 29Q14 17 36 22";
const SUN_CENTRE = 3;
const RAYS = [-72, -36, 0, 36, 72].map((degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const at = (radius) =>
    `${radius * Math.sin(angle)} ${SUN_CENTRE - radius * Math.cos(angle)}`;
  return `M${at(26)}L${at(32)}`;
});

function draw(name, { size, scale, background, sun, pages }) {
  const surface = skia.MakeSurface(size, size);
  const canvas = surface.getCanvas();
  canvas.clear(
    background ? skia.parseColorString(background) : skia.TRANSPARENT
  );
  canvas.translate(size / 2, size / 2);
  canvas.scale((size * scale) / 100, (size * scale) / 100);

  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeWidth(3.6);
  paint.setStrokeCap(skia.StrokeCap.Round);
  paint.setStrokeJoin(skia.StrokeJoin.Round);
  for (const [path, colour, style] of [
    [SUN, sun, "Fill"],
    [RAYS.join(""), sun, "Stroke"],
    [PAGES, pages, "Stroke"],
  ]) {
    paint.setColor(skia.parseColorString(colour));
    paint.setStyle(skia.PaintStyle[style]);
    canvas.drawPath(skia.Path.MakeFromSVGString(path), paint);
  }
  writeFileSync(
    new URL(`../assets/images/${name}.png`, import.meta.url),
    surface.makeImageSnapshot().encodeToBytes()
  );
}

const colours = { sun: dark.dawn, pages: dark.ink };
draw("icon", { ...colours, size: 1024, scale: 0.92, background: dark.page });
// Android masks its icons and its splash to the middle two thirds.
draw("mark", { ...colours, size: 1024, scale: 0.62 });
draw("notification", {
  size: 96,
  scale: 1.2,
  sun: "#ffffff",
  pages: "#ffffff",
});
