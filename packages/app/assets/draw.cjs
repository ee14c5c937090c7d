// Draws the pictures in this folder:
//   CHROMIUM=$(which chromium) node packages/app/assets/draw.cjs
const { chromium } = require('@playwright/test');
const { join } = require('node:path');

const PRIMARY = '#2D69AF';

const wave = (radius, degrees) => {
  const x = radius * Math.cos((degrees * Math.PI) / 180);
  const y = radius * Math.sin((degrees * Math.PI) / 180);
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${x} ${-y}${arc} ${x} ${y}M${-x} ${y}${arc} ${-x} ${-y}`;
};

// A microphone between radio waves, 100 units wide, around the origin.
const mark = (scale, stroke = 6) => `
  <g transform="scale(${scale})" fill="none" stroke="#fff"
     stroke-width="${stroke}" stroke-linecap="round">
    <rect x="-10" y="-24" width="20" height="35" rx="10" fill="#fff" stroke="none"/>
    <path d="M0 10V22M-8 22H8${wave(29, 38)}${wave(45, 40)}"/>
  </g>`;

const disc = radius => `<circle r="${radius}" fill="${PRIMARY}"/>`;

const PICTURES = {
  icon: [1024, disc(100) + mark(0.76)],
  // Launchers may crop all but the middle 61%.
  adaptiveIcon: [1024, mark(0.5)],
  notificationIcon: [96, mark(0.94, 8)],
  splash: [512, disc(50) + mark(0.72)]
};

const draw = async () => {
  const executablePath = process.env.CHROMIUM;
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${shapes}</svg>`
    );
    const path = join(__dirname, `${name}.png`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
};

draw();
