// RANDOM_ACTION_COUNT lengthens the run. Each repeat from --repeat-each has its own seed.
import { Random } from '../../src/math/random';
import { expect, test } from './support/fixtures';
import { readFiles, readSessions } from './support/storedFiles';

const ACTION_COUNT = Number(process.env.RANDOM_ACTION_COUNT ?? 150);

const BACK_LABELS = /^(Back|Quit|Close|返回|退出|关闭)$/;
const LANGUAGE_LABELS = /^(切换到中文|Switch to English)$/;
const GATED_TEXT =
  /'s progress|的学习进度|Edit learner|编辑资料\n|cannot be undone|无法恢复|chalk broke|粉笔断了/;

/** Runs in the browser. The visible text, and the centers of the controls that a finger can reach. */
function inspectScreen() {
  const controls = [
    ...document.querySelectorAll('button, [role=radio], [role=switch]'),
  ].flatMap(element => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    return width > 0 && element.contains(document.elementFromPoint(x, y))
      ? [{ x, y, label: element.ariaLabel ?? element.innerText }]
      : [];
  });
  const factors = document
    .querySelector('[data-testid=gate-question]')
    ?.textContent.match(/\d+/g);
  return {
    controls,
    text: document.body.innerText,
    gateProduct: factors && String(factors[0] * factors[1]),
  };
}

async function performRandomAction(page, random, { controls, gateProduct }) {
  // A lucky guess is a fair pass, so the product's first digit is never tapped.
  const targets = controls.filter(({ label }) => label !== gateProduct?.[0]);
  const tapLabeled = async pattern => {
    const { x, y } =
      targets.find(({ label }) => pattern.test(label)) ??
      random.pickOne(targets);
    await page.touchscreen.tap(x, y);
  };
  const { width, height } = page.viewportSize();
  const { x, y } = random.pickOne(targets);
  const roll = random.pickInteger(1, 100);
  if (roll <= 50) {
    await page.touchscreen.tap(x, y);
  } else if (roll <= 66) {
    await page.mouse.dblclick(x, y);
  } else if (roll <= 80) {
    await tapLabeled(/Check|Next|Keep going|检查|下一|继续练习/);
  } else if (roll <= 83) {
    await tapLabeled(BACK_LABELS);
  } else if (roll <= 86) {
    await tapLabeled(LANGUAGE_LABELS);
  } else if (roll <= 89) {
    await page.setViewportSize({ width: height, height: width });
  } else if (roll <= 93 && !gateProduct) {
    await page.touchscreen.tap(
      random.pickInteger(0, width - 1),
      random.pickInteger(0, height - 1),
    );
  } else {
    await page.clock.fastForward(1500);
  }
}

async function listQuestionKeys(page) {
  return (await readSessions(page)).flatMap(({ id, attempts }) =>
    attempts.map(({ questionSeed }) => id + questionSeed),
  );
}

test('random taps, backs, rotations and language switches break nothing', async ({
  app,
  page,
  practice,
}) => {
  test.setTimeout(60_000 + ACTION_COUNT * 500);
  const random = new Random(test.info().repeatEachIndex + 1);
  await practice.open('make-ten-addition');
  // Timing decides which taps count, so the run goes on until one has finished a question.
  for (
    let index = 0;
    index < ACTION_COUNT || (await listQuestionKeys(page)).length === 0;
    index++
  ) {
    let screen;
    await expect
      .poll(
        async () =>
          (screen = await page.evaluate(inspectScreen)).controls.length,
        `controls after action ${index}`,
      )
      .toBeGreaterThan(0);
    expect(screen.text, `screen after action ${index}`).not.toMatch(GATED_TEXT);
    await performRandomAction(page, random, screen);
  }

  await app.open();
  const questionKeys = await listQuestionKeys(page);
  expect(questionKeys.length).toBeGreaterThan(0);
  expect(new Set(questionKeys).size).toBe(questionKeys.length);
  expect((await readFiles(page))['errors.json']).toBeUndefined();
});
