@import "tailwindcss";
@import "uniwind";

@theme {
  /* Only text is in rem, so only text grows with the system size, as on a phone. */
  --spacing: 4px;
  --container-page: 648px;

  --radius-control: 8px;
  --radius-card: 12px;
  --radius-hero: 24px;

  --shadow-hero: 0 6px 24px #141a2b12;
  --font-regular: "Inter_400Regular";
  --font-medium: "Inter_500Medium";
  --font-semibold: "Inter_600SemiBold";
  --font-scripture: "GentiumBookPlus_400Regular";
  --font-rubric: "GentiumBookPlus_400Regular_Italic";

  --text-label: 0.75rem;
  --text-label--line-height: calc(16 / 12);
  --text-caption: 0.875rem;
  --text-caption--line-height: calc(20 / 14);
  --text-body: 1rem;
  --text-body--line-height: calc(24 / 16);
  --text-heading: 1.125rem;
  --text-heading--line-height: calc(24 / 18);
  --text-title: 1.5rem;
  --text-title--line-height: calc(30 / 24);
  --text-figure: 2.75rem;
  --text-figure--line-height: calc(48 / 44);

  /* Each weight is a face of its own; a numeric weight would make Android fake it. */
  --font-weight-*: initial;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #faf8f4;
      --color-surface: #ffffff;
      --color-well: #f0eee9;
      --color-ink: #141a2b;
      --color-ink-soft: #555f73;
      --color-hairline: #e3e0d8;
      --color-edge: #7c8494;
      --color-action: #2f52b8;
      --color-action-wash: #e9eefb;
      --color-dawn: #8f5208;
      --color-dawn-wash: #fcf0dc;
      --color-dusk: #5f449e;
      --color-dusk-wash: #efeafa;
      --color-sun: #e9a237;
      --color-moon: #8468c9;
      --color-sky-dawn: #cfd9f3;
      --color-sky-dawn-low: #ffe3bd;
      --color-sky-day: #b9d8f5;
      --color-sky-day-low: #eef5f5;
      --color-sky-dusk: #c4b8e8;
      --color-sky-dusk-low: #fccdb4;
      --color-sky-night: #111838;
      --color-sky-night-low: #302f68;
      --color-sky-solemn: #d2d6de;
      --color-sky-solemn-low: #ebebec;
      --color-glow: #fff3cf;
      --color-cloud: #ffffff;
      --color-hill: #5d6aa0;
      --color-rose: #e4738f;
      --color-leaf: #6f9f7c;
      --color-glass: #ffffffa6;
      --color-good: #1b6e3d;
      --color-danger: #b3261e;
      --color-on-fill: #ffffff;
      --color-mark-yellow: #fbeba6;
      --color-mark-green: #cfebcf;
      --color-mark-blue: #d3e5fa;
      --color-mark-rose: #f8d7e0;
      --color-scrim: #141a2b73;
      --color-toast: #1f2840;
      --color-toast-danger: #8c1d18;
      --color-on-toast: #ffffff;
    }

    @variant dark {
      --color-page: #090e1b;
      --color-surface: #121929;
      --color-well: #1b2438;
      --color-ink: #ece9e2;
      --color-ink-soft: #9ea9bd;
      --color-hairline: #263049;
      --color-edge: #6b7891;
      --color-action: #8fb0ff;
      --color-action-wash: #1a2748;
      --color-dawn: #f0bc6b;
      --color-dawn-wash: #2e2413;
      --color-dusk: #bfaef5;
      --color-dusk-wash: #241e40;
      --color-sun: #f0bc6b;
      --color-moon: #cfc2fa;
      --color-sky-dawn: #1a2550;
      --color-sky-dawn-low: #77504f;
      --color-sky-day: #14305c;
      --color-sky-day-low: #33608a;
      --color-sky-dusk: #221c4d;
      --color-sky-dusk-low: #743f62;
      --color-sky-night: #111838;
      --color-sky-night-low: #302f68;
      --color-sky-solemn: #161c2b;
      --color-sky-solemn-low: #333b4d;
      --color-glow: #c99b5b;
      --color-cloud: #e2dff0;
      --color-hill: #050814;
      --color-rose: #e592a8;
      --color-leaf: #4c7f68;
      --color-glass: #ffffff1f;
      --color-good: #74cd94;
      --color-danger: #ff9a90;
      --color-on-fill: #090e1b;
      --color-mark-yellow: #4a3f12;
      --color-mark-green: #1b4029;
      --color-mark-blue: #1b3859;
      --color-mark-rose: #52253a;
      --color-scrim: #000000a6;
      --color-toast: #323e5c;
      --color-toast-danger: #6e2622;
      --color-on-toast: #ece9e2;
    }
  }
}
