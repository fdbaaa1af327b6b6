:root {
  --background: #f8f3ea;
  --surface: #fffcf7;
  --surface-variant: #efe7da;
  --outline: #e4dccd;
  --text-primary: #263a4e;
  --text-secondary: #53667a;
  --accent: #ae4624;
  --stamp-pink: #a3335b;
  --stamp-green: #2c6a50;
  --stamp-blue: #2f5e9e;
  --stamp-ochre: #84560f;
  --stamp-teal: #1f6f7a;
  --map-land: #f4eee1;
  --map-water: #cfe1ec;
  --map-shallows: #ffffff30;
  --map-line: #9db2c0;
  --map-grid: #263a4e1c;

  /* Text on a photo has the same colours in both appearances. */
  --scrim: #10161d;
  --on-scrim: #fffcf7;
  --on-scrim-secondary: #a5b2c0;

  --title-font: Fraunces, Georgia, serif;
  --body-font: Inter, system-ui, sans-serif;
  --control-radius: 14px;
  --card-radius: 20px;
  --touch-target: 44px;
  --marker-size: 44px;
  --gutter: clamp(20px, 3.4vw, 72px);
  --shadow: 0 1px 2px #10161d14, 0 6px 18px #10161d14;
}

@media screen and (prefers-color-scheme: dark) {
  :root:not(.is-printing) {
    --background: #151b22;
    --surface: #1e2630;
    --surface-variant: #29333f;
    --outline: #303b48;
    --text-primary: #eee9df;
    --text-secondary: #a5b2c0;
    --accent: #f0936b;
    --stamp-pink: #f095b5;
    --stamp-green: #7cc5a2;
    --stamp-blue: #8fb6ee;
    --stamp-ochre: #e2b563;
    --stamp-teal: #74c6d1;
    --map-land: #29333f;
    --map-water: #151f2b;
    --map-shallows: #8fb6ee08;
    --map-line: #4d5f72;
    --map-grid: #eee9df14;
  }
}
