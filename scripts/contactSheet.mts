// Screenshots the gallery into build/sheets, and lists the cards that do not fit a small phone.
import { mkdirSync, rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { createServer } from 'vite';
import { getChromiumLaunchOptions } from './support/chromium';
import { runCommand } from './support/commandLine';
import { findOverflow } from './support/findOverflow';
import { selectTopics, TOPIC_OPTIONS } from './support/selectTopics';

const OUTPUT_DIRECTORY = 'build/sheets';
/** Six upright phones, or three on their side. */
const SHEET_WIDTH = 2220;
const CARDS_PER_SHEET = 12;

async function saveSheets(page: Page): Promise<void> {
  const cards = await page.locator('.card').all();
  for (const card of cards) {
    const overflow = await card.evaluate(findOverflow);
    if (overflow) {
      console.log(
        `${await card.locator('figcaption').innerText()}: ${overflow}`,
      );
    }
  }
  const edges = await page.locator('.card').evaluateAll(elements =>
    elements.map(
      element =>
        element.getBoundingClientRect().toJSON() as {
          top: number;
          bottom: number;
        },
    ),
  );
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (let first = 0; first < edges.length; first += CARDS_PER_SHEET) {
    const { top } = edges[first];
    const { bottom } =
      edges[Math.min(first + CARDS_PER_SHEET, edges.length) - 1];
    const path = `${OUTPUT_DIRECTORY}/${first / CARDS_PER_SHEET + 1}.png`;
    await page.screenshot({
      path,
      fullPage: true,
      clip: {
        x: 0,
        y: top,
        width: SHEET_WIDTH,
        height: bottom - top,
      },
    });
    console.log(path);
  }
}

runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      ...TOPIC_OPTIONS,
      seed: { type: 'string', default: '1' },
      language: { type: 'string', default: 'en,zh' },
      forms: { type: 'string', default: '99' },
      solution: { type: 'boolean' },
      landscape: { type: 'boolean' },
    },
  });
  const query = new URLSearchParams({
    topic: selectTopics(options)
      .map(({ id }) => id)
      .join(','),
    seed: options.seed,
    language: options.language,
    forms: options.forms,
    ...(options.solution && { solution: 'on' }),
    ...(options.landscape && { landscape: 'on' }),
  });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const server = await createServer({
    logLevel: 'error',
    server: { port: 5300, watch: null },
  });
  try {
    await server.listen();
    const page = await browser.newPage({
      viewport: { width: SHEET_WIDTH, height: 800 },
    });
    page.setDefaultTimeout(120_000);
    page.on('pageerror', error => console.error(error));
    page.on(
      'console',
      message => message.type() === 'error' && console.error(message.text()),
    );
    await page.goto(`${server.resolvedUrls?.local[0]}gallery.html?${query}`, {
      waitUntil: 'networkidle',
    });
    await saveSheets(page);
  } finally {
    await browser.close();
    await server.close();
  }
});
