/** Draws the app icon, two legs and the arc between them, for every platform. */
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import sharp, { type Sharp } from "sharp";
import { colors } from "@/theme/tokens";

/** Android's canvas. Launchers show the middle 72 and may mask all but a circle of 66. */
const CANVAS = 108;
const SHOWN = 72;

const HIP = { x: 40, y: 48 };
const LEG_LENGTH = 31;
const ARC_RADIUS = 15;
const RAISED_DEG = 118;

/** A point at `degrees` up from the standing leg. */
function fromHip(degrees: number, distance: number): string {
  const radians = (degrees * Math.PI) / 180;
  const x = HIP.x + distance * Math.sin(radians);
  const y = HIP.y + distance * Math.cos(radians);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

const STROKES = [
  {
    data: `M${fromHip(0, ARC_RADIUS)} A${ARC_RADIUS},${ARC_RADIUS} 0 0 0 ${fromHip(RAISED_DEG, ARC_RADIUS)}`,
    colour: colors.arc,
    width: 3.5,
  },
  {
    data: `M${fromHip(0, LEG_LENGTH)} L${fromHip(0, 0)} L${fromHip(RAISED_DEG, LEG_LENGTH + 6)}`,
    colour: colors.onAction,
    width: 6,
  },
];

function write(file: string, content: string | Buffer): void {
  const target = path.join(__dirname, "..", file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
}

function renderIcon(size: number, cornerRadius: number): Sharp {
  const edge = (CANVAS - SHOWN) / 2;
  const paths = STROKES.map(
    ({ data, colour, width }) =>
      `<path d="${data}" stroke="${colour}" stroke-width="${width}"/>`,
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${edge} ${edge} ${SHOWN} ${SHOWN}">
      <rect x="${edge}" y="${edge}" width="${SHOWN}" height="${SHOWN}" rx="${cornerRadius}" fill="${colors.action}"/>
      <g fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</g>
    </svg>`),
  );
}

const ANDROID_XMLNS =
  'xmlns:android="http://schemas.android.com/apk/res/android"';
const NOTICE = "<!-- Written by `npm run icons`. -->";

const androidPaths = STROKES.map(
  ({ data, colour, width }) => `    <path
        android:pathData="${data}"
        android:strokeColor="${colour}"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="${width}" />`,
);

const androidForeground = `${NOTICE}
<vector ${ANDROID_XMLNS}
    android:width="${CANVAS}dp"
    android:height="${CANVAS}dp"
    android:viewportWidth="${CANVAS}"
    android:viewportHeight="${CANVAS}">
${androidPaths.join("\n")}
</vector>
`;

// A themed icon uses only its layer's shape, so the foreground serves as both.
const androidIcon = `${NOTICE}
<adaptive-icon ${ANDROID_XMLNS}>
    <background android:drawable="@color/accent" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`;

async function drawIcons(): Promise<void> {
  const res = "android/app/src/main/res";
  write(`${res}/drawable/ic_launcher_foreground.xml`, androidForeground);
  write(`${res}/mipmap-anydpi/ic_launcher.xml`, androidIcon);
  // Xcode derives every size from this one. The App Store refuses an alpha channel.
  write(
    "ios/BalletLegAngle/Images.xcassets/AppIcon.appiconset/icon.png",
    await renderIcon(1024, 0).removeAlpha().png().toBuffer(),
  );
  write("web/icon.png", await renderIcon(192, 16).png().toBuffer());
}

void drawIcons();
