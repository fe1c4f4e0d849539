import { expect } from '@playwright/test';
import {
  getOtherLanguage,
  translateMessage,
} from '../../../src/i18n/translate';

const FINGER_REST_MS = 120;

/** Drives the app through its screens, finding controls by their names in the current language. */
export class AppDriver {
  constructor(page, language) {
    this.page = page;
    this.language = language;
    this.seed = 11;
  }

  translate(key, slots) {
    return translateMessage(this.language, key, slots);
  }

  getButton(key, slots) {
    return this.page
      .getByRole('button', { name: this.translate(key, slots), exact: true })
      .last();
  }

  getText(key, slots) {
    return this.page
      .getByText(this.translate(key, slots), { exact: true })
      .filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Without the invisible joiners that keep a line from breaking. */
  async readText(testId) {
    return (await this.getByTestId(testId).textContent()).replaceAll(
      '\u2060',
      '',
    );
  }

  getOption(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  tapButton(key, slots) {
    return this.getButton(key, slots).tap();
  }

  async open(query = '') {
    await this.page.goto(`/?seed=${this.seed}${query}`);
  }

  /** Starts on Profiles and ends on the learner's Home. */
  async addLearner({ name = 'Mia', grade = 'G3' } = {}) {
    await this.tapButton('profiles.add');
    await this.page.getByRole('textbox').fill(name);
    await this.getOption(this.translate(`grades.${grade}`)).tap();
    await this.tapButton('common.save');
    await expect(this.getText('home.greeting', { name })).toBeVisible();
    this.grade = grade;
  }

  async openWithLearner(learner) {
    await this.open();
    await this.addLearner(learner);
  }

  async selectLearner(name = 'Mia') {
    await this.getByTestId('learner').filter({ hasText: name }).tap();
  }

  async switchLanguage() {
    await this.tapButton('common.switchLanguage');
    this.language = getOtherLanguage(this.language);
  }

  async tapKeys(keys) {
    const nameKeys = {
      '.': 'keypad.point',
      '-': 'keypad.minus',
      '/': 'keypad.fractionBar',
    };
    for (const key of keys) {
      const name = nameKeys[key] ? this.translate(nameKeys[key]) : key;
      await this.page.locator(`button[aria-label="${name}"]:visible`).tap();
    }
  }

  async passGate() {
    const [left, right] = (
      await this.getByTestId('gate-question').innerText()
    ).match(/\d+/g);
    await this.tapKeys(String(left * right));
    await this.tapButton('gate.open');
  }

  async openProgress() {
    await this.tapButton('home.progress');
    await this.passGate();
  }

  /** A touch drag through page positions. */
  async dragFinger(positions) {
    const client = await this.page.context().newCDPSession(this.page);
    for (const [index, [x, y]] of positions.entries()) {
      await client.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    // Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it.
    await this.page.waitForTimeout(FINGER_REST_MS);
    await client.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await client.detach();
  }

  async pauseClock() {
    await this.page.clock.pauseAt(
      (await this.page.evaluate(() => Date.now())) + 5000,
    );
  }

  setInBackground(isInBackground) {
    return this.page.evaluate(
      visibilityState => {
        Object.defineProperty(document, 'visibilityState', {
          value: visibilityState,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isInBackground ? 'hidden' : 'visible',
    );
  }

  listSpokenLines() {
    return this.page.evaluate(() => window.spokenLines);
  }

  async expectSpoken(text) {
    await expect
      .poll(async () => (await this.listSpokenLines()).map(line => line.text))
      .toContain(text);
  }
}
